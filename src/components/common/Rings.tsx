import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { ColorName } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';

const RADII = [64, 108, 152];
const RING_OPACITY = 0.06;

interface Props {
  color: ColorName;
  centerX: `${number}%`;
  centerY: `${number}%`;
}

/** Decorates the background of its parent with concentric circles. */
export function Rings({ color, centerX, centerY }: Props): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {RADII.map(radius => (
          <Circle
            key={radius}
            cx={centerX}
            cy={centerY}
            r={radius}
            fill={colors[color]}
            fillOpacity={RING_OPACITY}
          />
        ))}
      </Svg>
    </View>
  );
}
