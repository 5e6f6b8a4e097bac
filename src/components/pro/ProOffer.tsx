import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { FREE_ACTIVE_ITEM_LIMIT, type ProFeature } from '../../domain/pro';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import type { IconName } from '../icons/Icon';

const BENEFITS: { feature: ProFeature; icon: IconName }[] = [
  { feature: 'unlimitedItems', icon: 'infinity' },
  { feature: 'customCategories', icon: 'shapes' },
  { feature: 'imageExport', icon: 'image' },
  { feature: 'csvExport', icon: 'file-spreadsheet' },
  { feature: 'backup', icon: 'archive' },
];

interface Props {
  lockedFeature: ProFeature | null;
}

export function ProOffer({ lockedFeature }: Props): ReactElement {
  const { t } = useFormatter();
  return (
    <>
      <Card variant="summary" style={styles.card}>
        <IconTile icon="infinity" tone="solidAccent" size="medium" />
        <AppText
          role="heading"
          variant="title"
          color="onSummaryCard"
          isCentered
        >
          {t('pro:name')}
        </AppText>
        <AppText color="summaryCardLabel" isCentered>
          {lockedFeature === null
            ? t('pro:pitch')
            : t(`pro:reason.${lockedFeature}`, {
                limit: FREE_ACTIVE_ITEM_LIMIT,
              })}
        </AppText>
      </Card>
      <ListGroup>
        {BENEFITS.map(({ feature, icon }) => (
          <ListRow
            key={feature}
            leading={
              <IconTile
                icon={icon}
                tone={feature === lockedFeature ? 'solidAccent' : 'primary'}
              />
            }
            label={t(`pro:benefits.${feature}.title`)}
            description={t(`pro:benefits.${feature}.description`)}
          />
        ))}
      </ListGroup>
      <AppText variant="secondary" color="secondaryText" isCentered>
        {t('pro:terms')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
