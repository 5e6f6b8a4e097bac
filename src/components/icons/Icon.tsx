import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';
import { CATEGORY_ICONS } from './categoryIcons';
import { INTERFACE_ICONS } from './interfaceIcons';

const ICONS = { ...CATEGORY_ICONS, ...INTERFACE_ICONS };
const STROKE_WIDTH = 1.75;

export type IconName = keyof typeof ICONS;

const DIRECTIONAL_ICONS: IconName[] = [
  'arrow-down-left',
  'arrow-up-right',
  'chevron-left',
  'chevron-right',
  'chevrons-left',
  'chevrons-right',
  'undo-2',
];

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

function ThemedIcon({ name, color = 'text', size = 22 }: Props): ReactElement {
  const { colors, direction } = useTheme();
  const Glyph = ICONS[name];
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICONS.includes(name);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph color={colors[color]} size={size} strokeWidth={STROKE_WIDTH} />
    </View>
  );
}

/** An icon is several SVG nodes, and most renders of its parent leave it unchanged. */
export const Icon = memo(ThemedIcon);

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
