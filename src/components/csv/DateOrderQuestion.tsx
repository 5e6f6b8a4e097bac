import type { ReactElement } from 'react';
import type { AmbiguousDate, DateOrder } from '../../domain/csv/importModel';
import { useFormatter } from '../../hooks/useFormatter';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ScrollContent } from '../common/ScrollContent';
import { StateView } from '../common/StateView';
import { listDateOrderOptions } from './dateOrderOptions';
import { formatExcerpt } from './previewText';

interface Props {
  example: AmbiguousDate;
  onSelect: (order: DateOrder) => void;
}

export function DateOrderQuestion({ example, onSelect }: Props): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  return (
    <ScrollContent>
      <StateView
        icon="calendar"
        title={t('csv:dateOrder.title')}
        message={t('csv:dateOrder.message', {
          lineNumber: example.lineNumber,
          text: formatExcerpt(example.text),
        })}
      >
        <ListGroup>
          {listDateOrderOptions(formatter, example).map(
            ({ value, ...rowProps }) => (
              <ListRow
                key={value}
                {...rowProps}
                onPress={() => onSelect(value)}
              />
            ),
          )}
        </ListGroup>
      </StateView>
    </ScrollContent>
  );
}
