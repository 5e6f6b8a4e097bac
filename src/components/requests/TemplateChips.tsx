import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LANGUAGES, type Language } from '../../domain/language';
import { TEMPLATE_TONES, type TemplateTone } from '../../domain/settings';
import { useFormatter } from '../../hooks/useFormatter';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { ChoiceChip } from '../common/ChoiceChip';

export interface Template {
  tone: TemplateTone;
  language: Language;
}

interface Props {
  template: Template;
  onChange: (template: Template) => void;
}

export function TemplateChips({ template, onChange }: Props): ReactElement {
  const { t } = useFormatter();
  const [showsLanguages, setShowsLanguages] = useState(false);
  const languageName = LANGUAGE_NAMES[template.language];

  function selectLanguage(language: Language): void {
    setShowsLanguages(false);
    onChange({ ...template, language });
  }

  return (
    <View>
      <ChipGroup label={t('settings:messageTone')}>
        {TEMPLATE_TONES.map(tone => (
          <ChoiceChip
            key={tone}
            label={t(`messages:tone.${tone}`)}
            isSelected={tone === template.tone}
            onPress={() => onChange({ ...template, tone })}
          />
        ))}
        <Chip
          icon="languages"
          trailingIcon="chevron-down"
          label={languageName}
          aria-label={t('common:labeledValue', {
            label: t('settings:messageLanguage'),
            value: languageName,
          })}
          aria-expanded={showsLanguages}
          onPress={() => setShowsLanguages(!showsLanguages)}
        />
      </ChipGroup>
      {showsLanguages && (
        <ChipGroup label={t('settings:messageLanguage')}>
          {LANGUAGES.map(language => (
            <ChoiceChip
              key={language}
              label={LANGUAGE_NAMES[language]}
              isSelected={language === template.language}
              onPress={() => selectLanguage(language)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}
