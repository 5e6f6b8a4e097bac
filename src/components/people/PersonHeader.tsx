import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DIRECTIONS } from '../../domain/item';
import type { PersonOverview } from '../../domain/person';
import { useFormatter } from '../../hooks/useFormatter';
import { useItemEditorLauncher } from '../../hooks/useItemEditorLauncher';
import { useProAction } from '../../hooks/useProAction';
import { ActionTile } from '../common/ActionTile';
import { Card } from '../common/Card';
import { EqualColumns } from '../common/EqualColumns';
import { MoneyTotals } from '../items/MoneyTotals';
import { ProBadge } from '../pro/ProBadge';
import { PersonIdentity } from './PersonIdentity';

interface Props {
  person: PersonOverview;
  onReturnAll: () => void;
}

export function PersonHeader({ person, onReturnAll }: Props): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const openImagePreview = useProAction('imageExport', () =>
    navigation.navigate('SharePerson', {
      personId: person.id,
      name: person.name,
    }),
  );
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
      <EqualColumns>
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
        <ActionTile
          badge={<ProBadge />}
          icon="share-2"
          label={t('people:shareList')}
          onPress={openImagePreview}
        />
      </EqualColumns>
    </>
  );
}
