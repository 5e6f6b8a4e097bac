import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Touchable } from '../components/common/Touchable';
import { Icon } from '../components/icons/Icon';
import { RADIUS, SPACING } from '../constants/layout';
import { useBottomSpacing } from '../hooks/useBottomSpacing';
import { useFormatter } from '../hooks/useFormatter';
import { useItemEditorLauncher } from '../hooks/useItemEditorLauncher';
import { useTheme } from '../hooks/useTheme';
import type { TabRoutes } from '../types/navigation';
import { TabBarFade } from './TabBarFade';
import { TabButton } from './TabButton';

const ADD_BUTTON_SIZE = 62;
const ADD_BUTTON_RISE = 16;

export function FloatingTabBar({
  state,
  navigation,
}: BottomTabBarProps): ReactElement | null {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const { edgeOffset } = useBottomSpacing();
  const { addItem } = useItemEditorLauncher();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const selectedTabName = state.routeNames[state.index];

  function renderTab(tabName: keyof TabRoutes): ReactElement {
    return (
      <TabButton
        tabName={tabName}
        isSelected={tabName === selectedTabName}
        onPress={() => navigation.navigate(tabName)}
      />
    );
  }

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <>
      <TabBarFade />
      <View
        role="tablist"
        collapsable={false}
        style={[styles.container, { bottom: edgeOffset }]}
      >
        <View
          style={[
            styles.surface,
            {
              backgroundColor: colors.surface,
              borderColor: colors.border,
              boxShadow: `0 4px 16px ${colors.shadow}`,
            },
          ]}
        />
        <View style={styles.half}>
          {renderTab('lent')}
          {renderTab('borrowed')}
        </View>
        <Touchable
          aria-label={t('common:addItem')}
          onPress={() =>
            addItem(selectedTabName === 'borrowed' ? 'borrowed' : 'lent')
          }
          style={[
            styles.addButton,
            { backgroundColor: colors.accent, borderColor: colors.background },
          ]}
        >
          <Icon name="plus" color="onAccent" size={28} />
        </Touchable>
        <View style={styles.half}>
          {renderTab('people')}
          {renderTab('settings')}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The container includes the raised part of the button, so that all of it is touchable.
  container: {
    position: 'absolute',
    start: SPACING.md,
    end: SPACING.md,
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'box-none',
  },
  surface: {
    ...StyleSheet.absoluteFill,
    top: ADD_BUTTON_RISE,
    borderRadius: RADIUS.tabBar,
    borderWidth: 1,
  },
  half: {
    flex: 1,
    flexDirection: 'row',
    marginTop: ADD_BUTTON_RISE,
  },
  addButton: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 4,
  },
});
