import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ImportSummary } from '../../domain/csv/importModel';
import { useFormatter } from '../../hooks/useFormatter';
import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { NumericText } from '../common/NumericText';
import { ScrollContent } from '../common/ScrollContent';
import { StateView } from '../common/StateView';

interface Props {
  summary: ImportSummary;
}

function renderCount(count: number): ReactElement {
  return <NumericText variant="strong">{String(count)}</NumericText>;
}

export function ImportResult({ summary }: Props): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <>
      <ScrollContent>
        <StateView
          icon="check"
          title={t('csv:summary.title', { count: summary.addedItemCount })}
          message={t('csv:summary.message')}
        >
          <ListGroup>
            <ListRow
              icon="user-plus"
              label={t('csv:summary.addedPeople')}
              trailing={renderCount(summary.addedPersonCount)}
            />
            <ListRow
              icon="check-check"
              label={t('csv:preview.groups.existingRows')}
              trailing={renderCount(summary.existingCount)}
            />
            <ListRow
              icon="circle-alert"
              label={t('csv:summary.rejected')}
              trailing={renderCount(summary.rejectedCount)}
            />
          </ListGroup>
        </StateView>
      </ScrollContent>
      <ActionBar>
        <Button label={t('common:done')} onPress={navigation.goBack} />
      </ActionBar>
    </>
  );
}
