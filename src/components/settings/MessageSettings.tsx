import type { ReactElement } from 'react';
import { LANGUAGES } from '../../domain/language';
import { TEMPLATE_TONES, type Preferences } from '../../domain/settings';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useSettings';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { ListGroup } from '../common/ListGroup';
import { SelectRow } from '../common/SelectRow';
import { ReminderTimeRow } from './ReminderTimeRow';

interface Props {
  onChange: (changes: Partial<Preferences>) => void;
}

export function MessageSettings({ onChange }: Props): ReactElement {
  const { t } = useFormatter();
  const settings = useSettings();
  return (
    <ListGroup title={t('settings:sections.messages')}>
      <ReminderTimeRow
        reminderHour={settings.reminderHour}
        onChange={reminderHour => onChange({ reminderHour })}
      />
      <SelectRow
        icon="message-circle"
        label={t('settings:messageTone')}
        options={TEMPLATE_TONES.map(tone => ({
          value: tone,
          label: t(`messages:tone.${tone}`),
          description: t(`settings:toneExamples.${tone}`),
        }))}
        value={settings.templateTone}
        onChange={templateTone => onChange({ templateTone })}
      />
      <SelectRow
        icon="languages"
        label={t('settings:messageLanguage')}
        options={[
          { value: null, label: t('settings:sameAsApp') },
          ...LANGUAGES.map(language => ({
            value: language,
            label: LANGUAGE_NAMES[language],
          })),
        ]}
        value={settings.messageLanguage}
        onChange={messageLanguage => onChange({ messageLanguage })}
      />
    </ListGroup>
  );
}
