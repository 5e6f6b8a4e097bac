import type { ComponentProps, ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useFormatter } from '../../hooks/useFormatter';
import { translateFieldError } from '../../i18n/failures';
import { Field } from './Field';
import { InputBox } from './InputBox';

interface Props<Values extends FieldValues> extends ComponentProps<
  typeof InputBox
> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
}

/** A labelled input bound to one form value. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  onChangeText,
  ...inputProps
}: Props<Values>): ReactElement {
  const { t } = useFormatter();
  const { field, fieldState } = useController({ control, name });
  const error = translateFieldError(t, fieldState.error);

  function handleChangeText(text: string): void {
    field.onChange(text);
    onChangeText?.(text);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox
        ref={field.ref}
        aria-label={label}
        // iOS has no live regions, so VoiceOver reads the error with the input.
        accessibilityHint={error ?? hint}
        value={field.value}
        onChangeText={handleChangeText}
        borderColor={fieldState.invalid ? 'error' : 'inputBorder'}
        {...inputProps}
      />
    </Field>
  );
}
