import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import {
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { MIN_HEIGHT, RADIUS, SPACING } from '../../constants/layout';
import { MAX_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

interface Props extends Omit<InputProps, 'onFocus' | 'onBlur'> {
  leading?: ReactNode;
  /** An icon button. */
  trailing?: ReactNode;
  /** The border colour without focus. 'error' stays while focused too. */
  borderColor?: ColorName;
  fillColor?: ColorName;
  /** Defaults to the direction of the interface. */
  textDirection?: 'ltr' | 'rtl';
}

export function InputBox({
  leading,
  trailing,
  borderColor = 'inputBorder',
  fillColor = 'surface',
  textDirection,
  style,
  ...inputProps
}: Props): ReactElement {
  const { colors, direction, typeScale } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = (
    isInSheet ? BottomSheetTextInput : TextInput
  ) as ComponentType<InputProps>;
  const currentBorderColor =
    isFocused && borderColor !== 'error' ? 'primary' : borderColor;

  return (
    <View
      style={[
        styles.box,
        {
          backgroundColor: colors[fillColor],
          borderColor: colors[currentBorderColor],
        },
      ]}
    >
      {leading && <View style={styles.leading}>{leading}</View>}
      <Input
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          styles[textDirection ?? direction],
          inputProps.multiline && styles.multiline,
          { color: colors.text, fontFamily: typeScale.body.fontFamily },
          style,
        ]}
        {...inputProps}
      />
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: MIN_HEIGHT.input,
    flexDirection: 'row',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
  },
  leading: {
    justifyContent: 'center',
    marginStart: 14,
    marginEnd: -SPACING.xs,
  },
  trailing: { justifyContent: 'center', marginEnd: SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    fontSize: 16,
  },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
  // Unlike Text, TextInput does not take its alignment from the layout direction.
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
  rtl: { textAlign: 'right', writingDirection: 'rtl' },
});
