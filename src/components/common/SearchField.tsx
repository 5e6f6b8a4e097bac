import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { Icon } from '../icons/Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

const MAX_SEARCH_LENGTH = 100;

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: Props): ReactElement {
  const { t } = useFormatter();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      borderColor="border"
      leading={<Icon name="search" color="secondaryText" size={20} />}
      trailing={
        value !== '' && (
          <IconButton
            icon="x"
            color="secondaryText"
            label={t('common:clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
