import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LabeledItem } from '../../domain/item';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { ItemPicture } from '../items/ItemPicture';

/** A longer title is set smaller, so that it does not fill the screen. */
const MAX_LARGE_TITLE_LENGTH = 36;

interface Props {
  item: LabeledItem;
}

export function ItemHeading({ item }: Props): ReactElement {
  const { t, formatCategoryName } = useFormatter();
  const navigation = useNavigation();
  const { photoPath, title } = item;
  return (
    <>
      {photoPath === null ? (
        <ItemPicture item={item} />
      ) : (
        <Touchable
          aria-label={t('items:detail.viewPhoto')}
          onPress={() => navigation.navigate('Photo', { photoPath, title })}
        >
          <ItemPicture item={item} />
        </Touchable>
      )}
      <View>
        <AppText
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'header' : 'title'}
        >
          {title}
        </AppText>
        <AppText color="secondaryText">
          {t('items:detail.subtitle', {
            category: formatCategoryName(item.categoryId, item.categoryName),
            direction: t(`items:withPerson.${item.direction}`, {
              name: item.personName,
            }),
          })}
        </AppText>
      </View>
    </>
  );
}
