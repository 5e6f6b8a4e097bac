import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { useReminderStatus } from '../../hooks/useReminderStatus';
import { Banner } from '../common/Banner';

export function RemindersOffBanner(): ReactElement | null {
  const { t } = useFormatter();
  const { areRemindersOff, turnRemindersOn } = useReminderStatus();
  if (!areRemindersOff) {
    return null;
  }
  return (
    <Banner
      icon="bell-off"
      tone="accent"
      message={t('reminders:offBanner')}
      action={{ label: t('common:openSettings'), onPress: turnRemindersOn }}
    />
  );
}
