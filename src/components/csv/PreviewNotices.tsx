import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { ImportPreview, ImportSource } from '../../domain/csv/importModel';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useSettings';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../icons/Icon';
import { listNotices } from './previewText';

interface Props {
  source: ImportSource;
  preview: ImportPreview;
}

export function PreviewNotices({
  source,
  preview,
}: Props): ReactElement | null {
  const { t } = useFormatter();
  const { isPro } = useSettings();
  const notices = useMemo(
    () => listNotices(t, source, preview, isPro),
    [t, source, preview, isPro],
  );
  if (notices.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="label">
        {t('csv:notices.title')}
      </AppText>
      {notices.map(notice => (
        <View key={notice} style={styles.notice}>
          <Icon name="info" color="primary" size={18} />
          <AppText
            variant="secondary"
            color="secondaryText"
            style={styles.text}
          >
            {notice}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  notice: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
