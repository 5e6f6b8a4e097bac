import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Touchable } from '../components/common/Touchable';
import { Icon } from '../components/icons/Icon';
import { TAB_ICONS } from '../components/icons/tabIcons';
import { MIN_HEIGHT } from '../constants/layout';
import { useFormatter } from '../hooks/useFormatter';
import type { TabRoutes } from '../types/navigation';

interface Props {
  tabName: keyof TabRoutes;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({
  tabName,
  isSelected,
  onPress,
}: Props): ReactElement {
  const { t } = useFormatter();
  const label = t(`common:tabs.${tabName}`);
  const color = isSelected ? 'primary' : 'secondaryText';
  return (
    // Like the system tab bars, this one keeps its text size and magnifies on a long press.
    <Touchable
      // iOS has no accessibility trait for the 'tab' role.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={TAB_ICONS[tabName]} color={color} />
      <AppText
        variant={isSelected ? 'caption' : 'tabLabel'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_HEIGHT.touchTarget,
    minHeight: MIN_HEIGHT.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
