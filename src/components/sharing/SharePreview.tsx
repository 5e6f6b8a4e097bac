import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import type { Item } from '../../domain/item';
import { useFormatter } from '../../hooks/useFormatter';
import { useImageSharing } from '../../hooks/useImageSharing';
import { ActionBar } from '../common/ActionBar';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ScrollContent } from '../common/ScrollContent';
import { ThemeProvider } from '../providers/ThemeProvider';
import { ShareCard } from './ShareCard';

interface Props {
  /** The items on the card. Sharing waits until their photos have loaded. */
  items: Item[];
  renderCard: (onPhotoLoadEnd: (item: Item) => void) => ReactNode;
  /** Controls above the share button. */
  children?: ReactNode;
}

export function SharePreview({
  items,
  renderCard,
  children,
}: Props): ReactElement {
  const { t } = useFormatter();
  const cardRef = useRef<View>(null);
  const { isSharing, shareView } = useImageSharing();
  const [loadedItemIds, setLoadedItemIds] = useState<string[]>([]);
  const isLoading = items.some(
    item => item.photoPath !== null && !loadedItemIds.includes(item.id),
  );

  return (
    <>
      <ScrollContent>
        <View style={styles.frame}>
          <ThemeProvider appearance="light">
            <ShareCard ref={cardRef}>
              {renderCard(item =>
                setLoadedItemIds(itemIds => [...itemIds, item.id]),
              )}
            </ShareCard>
          </ThemeProvider>
        </View>
        <AppText variant="secondary" color="secondaryText" isCentered>
          {t('pro:image.privacy')}
        </AppText>
      </ScrollContent>
      <ActionBar>
        {children}
        <Button
          icon="share-2"
          label={t('pro:image.share')}
          isBusy={isLoading || isSharing}
          onPress={() => shareView(cardRef)}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.sheet, overflow: 'hidden' },
});
