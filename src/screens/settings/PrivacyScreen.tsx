import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useFormatter } from '../../hooks/useFormatter';

const POINTS = [
  { key: 'contacts', icon: 'contact' },
  { key: 'messages', icon: 'message-circle' },
  { key: 'network', icon: 'wifi-off' },
  { key: 'backups', icon: 'archive' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useFormatter();
  return (
    <Screen>
      <ScreenHeader title={t('settings:privacy.title')} />
      <ScrollContent>
        <Card variant="summary">
          <IconTile icon="shield-check" size="medium" />
          <AppText variant="header" color="onSummaryCard">
            {t('settings:privacy.summary')}
          </AppText>
          <AppText color="summaryCardLabel">
            {t('settings:privacy.intro')}
          </AppText>
        </Card>
        <ListGroup>
          {POINTS.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              label={t(`settings:privacy.points.${key}.title`)}
              description={t(`settings:privacy.points.${key}.description`)}
            />
          ))}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
