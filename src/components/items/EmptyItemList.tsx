import type { ReactElement } from 'react';
import type { Direction } from '../../domain/item';
import { useFormatter } from '../../hooks/useFormatter';
import { useItemEditorLauncher } from '../../hooks/useItemEditorLauncher';
import { Button } from '../common/Button';
import { ScrollContent } from '../common/ScrollContent';
import { StateView } from '../common/StateView';
import { TAB_ICONS } from '../icons/tabIcons';

interface Props {
  direction: Direction;
  hasHistory: boolean;
}

export function EmptyItemList({ direction, hasHistory }: Props): ReactElement {
  const { t } = useFormatter();
  const { addItem } = useItemEditorLauncher();
  return (
    <ScrollContent hasTabBar>
      <StateView
        icon={hasHistory ? 'check-check' : TAB_ICONS[direction]}
        sideIcons={['book-open', 'wrench']}
        title={
          hasHistory
            ? t(`items:allReturned.${direction}`)
            : t(`items:empty.${direction}.title`)
        }
        message={t(`items:empty.${direction}.message`)}
      >
        <Button
          icon="plus"
          label={t(`items:empty.${direction}.action`)}
          onPress={() => addItem(direction)}
        />
      </StateView>
    </ScrollContent>
  );
}
