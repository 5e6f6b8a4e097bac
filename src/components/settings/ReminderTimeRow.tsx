import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useHourFormatter } from '../../hooks/useHourFormatter';
import { ChoiceChip } from '../common/ChoiceChip';
import { EqualColumns } from '../common/EqualColumns';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

const HOURS = Array.from({ length: 24 }, (_value, hour) => hour);

interface Props {
  reminderHour: number;
  onChange: (reminderHour: number) => void;
}

export function ReminderTimeRow({
  reminderHour,
  onChange,
}: Props): ReactElement {
  const { t } = useFormatter();
  const formatHour = useHourFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('settings:reminderTime');

  function selectHour(hour: number): void {
    onChange(hour);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon="clock"
        label={label}
        value={formatHour(reminderHour)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={label}
          subtitle={t('settings:reminderTimeHint')}
          onClose={() => setIsOpen(false)}
        >
          <EqualColumns
            role="radiogroup"
            collapsable={false}
            aria-label={label}
            style={styles.hours}
          >
            {HOURS.map(hour => (
              <ChoiceChip
                key={hour}
                label={formatHour(hour)}
                isSelected={hour === reminderHour}
                onPress={() => selectHour(hour)}
              />
            ))}
          </EqualColumns>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hours: { rowGap: 0 },
});
