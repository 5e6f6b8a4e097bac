import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MARK_COLORS } from '../../constants/colors';

/** The shapes of assets/icon/icon.svg, back to front. */
const SHAPES = [
  {
    fill: MARK_COLORS.arrow,
    path: 'M168.9 475.9A348.2 348.2 0 0 0 393.1 843.2A354.1 354.1 0 0 0 810.3 709.4A358.6 358.6 0 0 0 777.6 266.5A361.1 361.1 0 0 0 330.3 197.7L314 176.8Q290.6 146.8 281.1 183.6L254.3 287.7Q247.1 315.3 275.6 315.1L383.2 314.2Q421.2 313.9 397.8 284L381.4 263.1A282.9 282.9 0 0 1 719.4 320.3A285.4 285.4 0 0 1 750.7 670A289.9 289.9 0 0 1 413.3 786.9A295.8 295.8 0 0 1 214.6 480.7A23 23 0 0 0 168.9 475.9Z',
  },
  {
    fill: MARK_COLORS.parcelTop,
    path: 'M486 327Q512 312 538 327L659.2 397Q685.2 412 685.2 442L685.2 582Q685.2 612 659.2 627L538 697Q512 712 486 697L364.8 627Q338.8 612 338.8 582L338.8 442Q338.8 412 364.8 397Z',
  },
  {
    fill: MARK_COLORS.parcelFront,
    path: 'M512 512L678.7 415.8Q685.2 427 685.2 442L685.2 582Q685.2 612 659.2 627L538 697Q512 712 486 697L364.8 627Q338.8 612 338.8 582L338.8 442Q338.8 427 345.3 415.8Z',
  },
  {
    fill: MARK_COLORS.parcelSide,
    path: 'M512 512L678.7 415.8Q685.2 427 685.2 442L685.2 582Q685.2 612 659.2 627L538 697Q525 704.5 512 704.5Z',
  },
  {
    fill: MARK_COLORS.tapeTop,
    path: 'M581.3 472L615.9 452L442.7 352L408.1 372Z',
  },
  {
    fill: MARK_COLORS.tapeSide,
    path: 'M581.3 472L615.9 452L615.9 520Q615.9 528 609 532L588.2 544Q581.3 548 581.3 540Z',
  },
];

interface Props {
  size: number;
}

/** The app's mark, for use on the summary card colour. */
export function AppMark({ size }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="64 64 896 896">
        {SHAPES.map(({ fill, path }) => (
          <Path key={path} fill={fill} d={path} />
        ))}
      </Svg>
    </View>
  );
}
