import type { ReactElement, ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { MIN_HEIGHT, SPACING } from '../../constants/layout';
import { MONEY_CATEGORY_ID } from '../../domain/category';
import { DIRECTIONS, MAX_NOTE_LENGTH } from '../../domain/item';
import type { ItemDraft } from '../../domain/itemDraft';
import { useFormatter } from '../../hooks/useFormatter';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextField } from '../common/TextField';
import { CategoryField } from './CategoryField';
import { DueDateField } from './DueDateField';
import { PersonField } from './PersonField';
import { ScheduleGroup } from './ScheduleGroup';
import { TitleField } from './TitleField';

/** Keeps the chips or the error below the focused input visible. */
const SPACE_BELOW_INPUT = MIN_HEIGHT.touchTarget + SPACING.lg;

interface Props {
  isNewItem: boolean;
  /** The height of the bar that sits on the keyboard. */
  actionBarHeight: number;
  /** Follows the last field. */
  children: ReactNode;
}

export function ItemFields({
  isNewItem,
  actionBarHeight,
  children,
}: Props): ReactElement {
  const { t } = useFormatter();
  const { control } = useFormContext<ItemDraft>();
  const { field: directionField } = useController({
    control,
    name: 'direction',
  });
  const isMoney =
    useWatch({ control, name: 'categoryId' }) === MONEY_CATEGORY_ID;

  return (
    <KeyboardAwareScrollView
      bottomOffset={actionBarHeight + SPACE_BELOW_INPUT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <SegmentedControl
        options={DIRECTIONS.map(direction => ({
          value: direction,
          label: t(`editor:direction.${direction}`),
        }))}
        value={directionField.value}
        onChange={directionField.onChange}
      />
      <TitleField isNewItem={isNewItem} />
      <PersonField />
      <DueDateField />
      <CategoryField />
      <ScheduleGroup />
      {!isMoney && (
        <TextField
          control={control}
          name="quantityText"
          label={t('editor:quantity')}
          placeholder={t('common:optional')}
          inputMode="numeric"
        />
      )}
      <TextField
        multiline
        control={control}
        name="note"
        label={t('editor:note')}
        placeholder={t('common:optional')}
        maxLength={MAX_NOTE_LENGTH}
      />
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.gutter, paddingTop: SPACING.xs },
});
