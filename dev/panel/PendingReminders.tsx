import type { ReactElement } from 'react';
import type { RecordingNotifier } from '../standIns/recordingNotifier';
import { usePolledValue } from './usePolledValue';

interface Props {
  notifier: RecordingNotifier;
}

const TRIGGER_FORMAT = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
});

export function PendingReminders({ notifier }: Props): ReactElement {
  const notifications = usePolledValue(notifier.getPendingNotifications) ?? [];

  if (notifications.length === 0) {
    return <p>None. Save an item with a due date.</p>;
  }
  return (
    <ul aria-label="Pending reminders">
      {notifications.map(({ id, title, body, triggerAt, target }) => (
        <li key={id} title={body}>
          <span>
            {title}
            <small>{TRIGGER_FORMAT.format(new Date(triggerAt))}</small>
          </span>
          <button
            onClick={() => notifier.emitEvent({ type: 'opened', target })}
          >
            Open
          </button>
          {target.type === 'item' && (
            <button
              onClick={() =>
                notifier.emitEvent({
                  type: 'returnedActionPressed',
                  itemId: target.itemId,
                })
              }
            >
              Returned
            </button>
          )}
        </li>
      ))}
    </ul>
  );
}
