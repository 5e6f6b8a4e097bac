import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import type { IconName } from '../icons/Icon';
import { ListRow } from './ListRow';

interface Props {
  icon: IconName;
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, so its indicator is only drawn. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[
            styles.track,
            isOn && styles.trackOn,
            { backgroundColor: isOn ? colors.primary : colors.inputBorder },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: RADIUS.round },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round },
});
