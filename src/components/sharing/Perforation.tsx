import type { ReactElement } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const NOTCH_RADIUS = 10;

/** A dashed line with a notch at each end, as on a ticket. */
export function Perforation(): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg width="100%" height={2 * NOTCH_RADIUS}>
      <Line
        x1="0%"
        y1="50%"
        x2="100%"
        y2="50%"
        stroke={colors.border}
        strokeWidth={2}
        strokeDasharray="6 6"
      />
      <Circle cx="0%" cy="50%" r={NOTCH_RADIUS} fill={colors.summaryCard} />
      <Circle cx="100%" cy="50%" r={NOTCH_RADIUS} fill={colors.summaryCard} />
    </Svg>
  );
}
