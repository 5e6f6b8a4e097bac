import isEqual from 'fast-deep-equal';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Item } from '../../domain/item';
import { getLayoutDirection } from '../../domain/language';
import type { Messenger } from '../../domain/request';
import { useDialog } from '../../hooks/useDialog';
import { useFormatter } from '../../hooks/useFormatter';
import { useRequestActions } from '../../hooks/useRequestActions';
import { useSettings } from '../../hooks/useSettings';
import { useSheetDiscardGuard } from '../../hooks/useSheetDiscardGuard';
import { createFormatter } from '../../i18n/formatter';
import { buildRequestMessage } from '../../i18n/requestMessage';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { InputBox } from '../common/InputBox';
import { TemplateChips, type Template } from './TemplateChips';

interface Props {
  name: string;
  phone: string | null;
  items: Item[];
  onDone: () => void;
}

export function RequestComposer({
  name,
  phone,
  items,
  onDone,
}: Props): ReactElement {
  const { t, language, today } = useFormatter();
  const { templateTone, messageLanguage } = useSettings();
  const showDialog = useDialog();
  const { openInMessenger, copyText } = useRequestActions(onDone);
  const [template, setTemplate] = useState<Template>({
    tone: templateTone,
    language: messageLanguage ?? language,
  });
  const [editedText, setEditedText] = useState<string | null>(null);

  const templateText = useMemo(
    () =>
      buildRequestMessage(
        createFormatter(template.language, today),
        template.tone,
        name,
        items,
      ),
    [items, name, template, today],
  );
  const text = editedText ?? templateText;
  const hasEdits = text !== templateText;
  const isBlank = text.trim() === '';
  useSheetDiscardGuard(hasEdits);

  function confirmReplacement(): Promise<boolean> {
    return showDialog({
      title: t('messages:replaceEdits.title'),
      message: t('messages:replaceEdits.message'),
      confirmLabel: t('messages:replaceEdits.confirm'),
      cancelLabel: t('messages:replaceEdits.cancel'),
    });
  }

  async function changeTemplate(newTemplate: Template): Promise<void> {
    if (
      isEqual(newTemplate, template) ||
      (hasEdits && !(await confirmReplacement()))
    ) {
      return;
    }
    setTemplate(newTemplate);
    setEditedText(null);
  }

  function openMessenger(messenger: Messenger): void {
    openInMessenger({
      messenger,
      phone,
      text,
      itemIds: items.map(item => item.id),
    });
  }

  return (
    <>
      <TemplateChips template={template} onChange={changeTemplate} />
      <InputBox
        multiline
        borderColor="border"
        fillColor="background"
        style={styles.preview}
        aria-label={t('messages:preview')}
        textDirection={getLayoutDirection(template.language)}
        value={text}
        onChangeText={setEditedText}
      />
      <ButtonRow>
        <Button
          icon="message-square"
          label={t('messages:sms')}
          isDisabled={isBlank}
          onPress={() => openMessenger('sms')}
        />
        <Button
          variant="outlined"
          icon="message-circle"
          label={t('messages:whatsApp')}
          isDisabled={isBlank}
          onPress={() => openMessenger('whatsApp')}
        />
      </ButtonRow>
      <Button
        variant="plain"
        icon="copy"
        label={t('messages:copy')}
        isDisabled={isBlank}
        onPress={() => copyText(text)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { minHeight: 164, maxHeight: 220 },
});
