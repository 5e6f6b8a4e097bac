import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import type { Tone } from '../../constants/tones';
import type { LabeledItem } from '../../domain/item';
import { IconTile } from '../common/IconTile';
import { StoredPhoto } from './StoredPhoto';

interface Props {
  item: LabeledItem;
  tone?: Tone;
  onPhotoLoadEnd?: () => void;
}

/** The photo covers the category icon, which stays visible when the file is missing. */
export function ItemThumbnail({
  item,
  tone,
  onPhotoLoadEnd,
}: Props): ReactElement {
  return (
    <View aria-hidden>
      <IconTile icon={item.categoryIcon} tone={tone} size="medium" />
      {item.photoPath !== null && (
        <StoredPhoto
          photoPath={item.photoPath}
          onLoadEnd={onPhotoLoadEnd}
          style={styles.photo}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.tile },
});
