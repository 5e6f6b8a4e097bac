import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { DIRECTIONS, type LabeledItem } from '../../domain/item';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Illustration } from '../common/Illustration';
import { SpreadRow } from '../common/SpreadRow';
import { SharedItemGroup } from './SharedItemGroup';
import { SharePreview } from './SharePreview';

/** Messengers scale a taller image down until its text is illegible. */
const ITEMS_PER_IMAGE = 8;

interface Props {
  name: string;
  /** The person's active items, lent ones first. */
  items: LabeledItem[];
}

export function PersonSharePreview({ name, items }: Props): ReactElement {
  const { t } = useFormatter();
  const [page, setPage] = useState(1);
  const pageCount = Math.ceil(items.length / ITEMS_PER_IMAGE);
  const pageItems = items.slice(
    (page - 1) * ITEMS_PER_IMAGE,
    page * ITEMS_PER_IMAGE,
  );
  const pageLabel = t('pro:image.page', { page, pageCount });

  return (
    <SharePreview
      key={page}
      items={pageItems}
      renderCard={onPhotoLoadEnd => (
        <>
          <AppText variant="header" color="onSummaryCard">
            {t('pro:image.personTitle', { name })}
          </AppText>
          {items.length === 0 && (
            <Card style={styles.settled}>
              <Illustration
                icon="check-check"
                sideIcons={['party-popper', 'gift']}
              />
              <AppText variant="section" isCentered>
                {t('pro:image.allSettled')}
              </AppText>
            </Card>
          )}
          {DIRECTIONS.map(direction => (
            <SharedItemGroup
              key={direction}
              title={t(`pro:image.heldBy.${direction}`, { name })}
              items={pageItems.filter(item => item.direction === direction)}
              onPhotoLoadEnd={onPhotoLoadEnd}
            />
          ))}
          {pageCount > 1 && (
            <AppText variant="secondary" color="summaryCardLabel" isCentered>
              {pageLabel}
            </AppText>
          )}
        </>
      )}
    >
      {pageCount > 1 && (
        <SpreadRow>
          <IconButton
            icon="chevron-left"
            label={t('pro:image.previousPage')}
            isDisabled={page === 1}
            onPress={() => setPage(page - 1)}
          />
          <AppText variant="label" accessibilityLiveRegion="polite">
            {pageLabel}
          </AppText>
          <IconButton
            icon="chevron-right"
            label={t('pro:image.nextPage')}
            isDisabled={page === pageCount}
            onPress={() => setPage(page + 1)}
          />
        </SpreadRow>
      )}
    </SharePreview>
  );
}

const styles = StyleSheet.create({
  settled: { gap: SPACING.gutter, padding: SPACING.xl },
});
