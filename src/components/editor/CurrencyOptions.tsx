import { useState, type ReactElement } from 'react';
import { COMMON_CURRENCIES, CURRENCIES } from '../../domain/currencies';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';
import { ChipGroup } from '../common/ChipGroup';
import { ChoiceChip } from '../common/ChoiceChip';
import { SearchField } from '../common/SearchField';

interface Props {
  selectedCurrency: string;
  onSelect: (currency: string) => void;
}

export function CurrencyOptions({
  selectedCurrency,
  onSelect,
}: Props): ReactElement {
  const { t } = useFormatter();
  const [searchText, setSearchText] = useState('');
  const codePrefix = searchText.trim().toUpperCase();
  const currencies =
    codePrefix === ''
      ? [...new Set([selectedCurrency, ...COMMON_CURRENCIES])]
      : CURRENCIES.filter(code => code.startsWith(codePrefix));

  return (
    <>
      <SearchField
        label={t('editor:searchCurrency')}
        value={searchText}
        onChange={setSearchText}
      />
      {currencies.length === 0 && (
        <AppText color="secondaryText">{t('editor:noCurrency')}</AppText>
      )}
      <ChipGroup label={t('editor:currency')}>
        {currencies.map(code => (
          <ChoiceChip
            key={code}
            label={code}
            isSelected={code === selectedCurrency}
            onPress={() => onSelect(code)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
