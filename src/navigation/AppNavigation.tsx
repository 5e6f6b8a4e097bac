import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { BehindOverlays } from '../components/providers/BehindOverlays';
import { OverlayProvider } from '../components/providers/OverlayProvider';
import { useTheme } from '../hooks/useTheme';
import { MainStack } from './MainStack';

interface Props {
  isFirstRun: boolean;
}

export function AppNavigation({ isFirstRun }: Props): ReactElement {
  const { colors, direction, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [colors, isDark]);

  return (
    <OverlayProvider>
      <NavigationContainer
        theme={navigationTheme}
        direction={direction}
        documentTitle={{ enabled: false }}
      >
        <BottomSheetModalProvider>
          <BehindOverlays>
            <MainStack isFirstRun={isFirstRun} />
          </BehindOverlays>
        </BottomSheetModalProvider>
      </NavigationContainer>
    </OverlayProvider>
  );
}
