import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isItemActive, type LabeledItem } from '../../domain/item';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';
import { TimelineCard } from '../detail/TimelineCard';
import { ItemPicture } from '../items/ItemPicture';
import { SummaryFigure } from '../items/SummaryFigure';
import { SharePreview } from './SharePreview';

interface Props {
  item: LabeledItem;
}

export function ItemSharePreview({ item }: Props): ReactElement {
  const { t, formatFigure } = useFormatter();
  const figure = formatFigure(item);
  return (
    <SharePreview
      items={[item]}
      renderCard={onPhotoLoadEnd => (
        <>
          <ItemPicture
            item={item}
            onPhotoLoadEnd={() => onPhotoLoadEnd(item)}
          />
          <View>
            <AppText variant="header" color="onSummaryCard">
              {item.title}
            </AppText>
            <AppText color="summaryCardLabel">
              {t(`items:withPerson.${item.direction}`, {
                name: item.personName,
              })}
            </AppText>
          </View>
          {figure !== null && (
            <SummaryFigure
              label={
                isItemActive(item)
                  ? t('items:part.outstanding')
                  : t('items:part.total')
              }
              value={figure}
            />
          )}
          <TimelineCard item={item} />
        </>
      )}
    />
  );
}
