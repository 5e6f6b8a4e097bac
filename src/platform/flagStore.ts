import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FlagName, FlagStore } from '../types/device';

export const flagStore: FlagStore = {
  async hasFlag(name: FlagName): Promise<boolean> {
    return (await AsyncStorage.getItem(name)) !== null;
  },

  setFlag(name: FlagName): Promise<void> {
    return AsyncStorage.setItem(name, 'true');
  },
};
