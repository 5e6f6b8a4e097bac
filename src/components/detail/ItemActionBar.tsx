import { useState, type ReactElement } from 'react';
import { isItemActive, type LabeledItem } from '../../domain/item';
import { useFormatter } from '../../hooks/useFormatter';
import { useItemEditorLauncher } from '../../hooks/useItemEditorLauncher';
import { useReturnActions } from '../../hooks/useReturnActions';
import { useScreenCloser } from '../../hooks/useScreenCloser';
import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { AskBackSheet } from '../requests/AskBackSheet';

interface Props {
  item: LabeledItem;
}

export function ItemActionBar({ item }: Props): ReactElement {
  const { t } = useFormatter();
  const closeScreen = useScreenCloser();
  const { repeatItem } = useItemEditorLauncher();
  const { returnItems, reopenItem } = useReturnActions();
  const [requestedItems, setRequestedItems] = useState<LabeledItem[]>([]);

  return (
    <ActionBar>
      {isItemActive(item) ? (
        <ButtonRow>
          {item.direction === 'lent' && (
            <Button
              variant="outlined"
              icon="message-circle"
              label={t('items:actions.askBack')}
              onPress={() => setRequestedItems([item])}
            />
          )}
          <Button
            icon="check"
            label={t('items:actions.returned')}
            onPress={() => returnItems([item.id], closeScreen)}
          />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button
            variant="outlined"
            label={t('items:actions.undoReturned')}
            onPress={() => reopenItem(item)}
          />
          <Button
            icon="repeat"
            label={t(`items:actions.repeat.${item.direction}`)}
            onPress={() => repeatItem(item)}
          />
        </ButtonRow>
      )}
      <AskBackSheet
        items={requestedItems}
        onClose={() => setRequestedItems([])}
      />
    </ActionBar>
  );
}
