import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { SPACING } from '../../constants/layout';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface Props extends AccessibilityProps {
  label: string;
  description?: string;
  value?: string;
  icon?: IconName;
  /** Takes the position of `icon`. */
  leading?: ReactNode;
  badge?: ReactNode;
  /** Replaces the chevron that a row with `onPress` has. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  leading,
  badge,
  trailing,
  isDisabled,
  onPress,
  ...accessibilityProps
}: Props): ReactElement {
  const hasChevron = onPress !== undefined && trailing === undefined;
  const content = (
    <>
      {icon ? <IconTile icon={icon} /> : leading}
      <View style={styles.body}>
        <View style={styles.labels}>
          <AppText variant="rowLabel">{label}</AppText>
          {description !== undefined && (
            <AppText variant="secondary" color="secondaryText">
              {description}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText
            variant="secondary"
            color="secondaryText"
            style={styles.value}
          >
            {value}
          </AppText>
        )}
      </View>
      {badge}
      {hasChevron ? (
        <Icon name="chevron-right" color="secondaryText" size={18} />
      ) : (
        trailing
      )}
    </>
  );

  if (onPress === undefined) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 9,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  labels: { maxWidth: '100%', paddingVertical: 2 },
  value: { maxWidth: '100%' },
});
