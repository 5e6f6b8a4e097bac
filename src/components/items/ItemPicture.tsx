import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import type { LabeledItem } from '../../domain/item';
import { useTheme } from '../../hooks/useTheme';
import { IconTile } from '../common/IconTile';
import { Rings } from '../common/Rings';
import { StoredPhoto } from './StoredPhoto';

interface Props {
  item: LabeledItem;
  onPhotoLoadEnd?: () => void;
}

/** The item's photo at full width, or its category icon. */
export function ItemPicture({ item, onPhotoLoadEnd }: Props): ReactElement {
  const { colors } = useTheme();
  const { categoryIcon, photoPath } = item;
  return (
    <View
      style={[
        styles.frame,
        photoPath === null ? styles.iconSize : styles.photoSize,
        { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Rings color="primary" centerX="50%" centerY="50%" />
      <IconTile icon={categoryIcon} tone="strongPrimary" size="large" />
      {photoPath !== null && (
        <StoredPhoto
          photoPath={photoPath}
          onLoadEnd={onPhotoLoadEnd}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  iconSize: { height: 140 },
  photoSize: { aspectRatio: 4 / 3 },
});
