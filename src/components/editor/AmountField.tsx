import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { ItemDraft } from '../../domain/itemDraft';
import { useFormatter } from '../../hooks/useFormatter';
import { Chip } from '../common/Chip';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { CurrencyOptions } from './CurrencyOptions';

interface Props {
  autoFocus: boolean;
}

export function AmountField({ autoFocus }: Props): ReactElement {
  const { t } = useFormatter();
  const { control } = useFormContext<ItemDraft>();
  const { value: currency, onChange } = useController({
    control,
    name: 'currency',
    rules: { deps: 'amountText' },
  }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectCurrency(code: string): void {
    onChange(code);
    setIsSheetOpen(false);
  }

  return (
    <>
      <TextField
        control={control}
        name="amountText"
        label={t('editor:amount')}
        placeholder={t('common:optional')}
        inputMode="decimal"
        autoFocus={autoFocus}
        trailing={
          <Chip
            variant="link"
            label={currency}
            aria-label={t('common:labeledValue', {
              label: t('editor:currency'),
              value: currency,
            })}
            trailingIcon="chevron-down"
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <Sheet
          title={t('editor:currency')}
          onClose={() => setIsSheetOpen(false)}
        >
          <CurrencyOptions
            selectedCurrency={currency}
            onSelect={selectCurrency}
          />
        </Sheet>
      )}
    </>
  );
}
