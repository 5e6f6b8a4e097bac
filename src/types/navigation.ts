import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Direction } from '../domain/item';
import type { ItemDraft } from '../domain/itemDraft';
import type { ProFeature } from '../domain/pro';

/** The two list tabs are named after their direction. */
export type TabRoutes = Record<Direction | 'people' | 'settings', undefined>;

export type StackRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  History: { direction: Direction };
  ItemDetail: { itemId: string };
  ItemEditor: { draft: ItemDraft; purpose: 'add' | 'addForPerson' | 'edit' };
  Photo: { photoPath: string; title: string };
  PersonDetail: { personId: string };
  ShareItem: { itemId: string };
  SharePerson: { personId: string; name: string };
  /** `feature` is the locked feature that opened the paywall. */
  Paywall: { feature: ProFeature | null };
  Categories: undefined;
  Privacy: undefined;
  CreateBackup: undefined;
  RestoreBackup: undefined;
  ExportCsv: undefined;
  ImportCsv: undefined;
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
