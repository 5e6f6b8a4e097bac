import type { ReactElement } from 'react';
import { DIRECTIONS } from '../../domain/item';
import type { PersonOverview } from '../../domain/person';
import { useFormatter } from '../../hooks/useFormatter';
import { useItemEditorLauncher } from '../../hooks/useItemEditorLauncher';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { ActionTile } from '../detail/ActionTile';
import { MoneyTotals } from '../items/MoneyTotals';
import { PersonIdentity } from './PersonIdentity';

interface Props {
  person: PersonOverview;
  onAskForAll: () => void;
  onReturnAll: () => void;
}

export function PersonHeader({
  person,
  onAskForAll,
  onReturnAll,
}: Props): ReactElement {
  const { t } = useFormatter();
  const { addItemForPerson } = useItemEditorLauncher();
  const { lentCount, borrowedCount, totals } = person;
  const hasAmounts = totals.lent.length + totals.borrowed.length > 0;

  return (
    <>
      <PersonIdentity person={person} />
      {hasAmounts && (
        <Card variant="summary">
          {DIRECTIONS.map(direction => (
            <MoneyTotals
              key={direction}
              direction={direction}
              totals={totals[direction]}
            />
          ))}
        </Card>
      )}
      <ButtonRow>
        <ActionTile
          icon="plus"
          label={t('common:addItem')}
          onPress={() => addItemForPerson(person)}
        />
        {lentCount + borrowedCount > 0 && (
          <ActionTile
            icon="check-check"
            label={t('people:returnAll')}
            onPress={onReturnAll}
          />
        )}
      </ButtonRow>
      {lentCount > 0 && (
        <Button
          icon="message-circle"
          label={t('people:askForAll')}
          onPress={onAskForAll}
        />
      )}
    </>
  );
}
