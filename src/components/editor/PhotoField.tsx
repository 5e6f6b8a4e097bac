import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import type { ItemDraft } from '../../domain/itemDraft';
import { useFormatter } from '../../hooks/useFormatter';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useTheme } from '../../hooks/useTheme';
import type { PhotoSource } from '../../types/images';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { Icon } from '../icons/Icon';
import { StoredPhoto } from '../items/StoredPhoto';

export function PhotoField(): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const { value: photo, onChange } = useController<ItemDraft, 'photo'>({
    name: 'photo',
  }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pickPhoto = usePhotoPicker(uri => onChange({ type: 'picked', uri }));

  function selectSource(source: PhotoSource): void {
    setIsSheetOpen(false);
    pickPhoto(source);
  }

  function removePhoto(): void {
    setIsSheetOpen(false);
    onChange(null);
  }

  return (
    <>
      <Touchable
        aria-label={
          photo === null ? t('editor:photo.add') : t('editor:photo.change')
        }
        onPress={() => setIsSheetOpen(true)}
        style={[styles.tile, { backgroundColor: colors.primaryContainer }]}
      >
        <Icon name="camera" color="primary" size={24} />
        <AppText variant="caption" color="primary">
          {t('editor:photo.label')}
        </AppText>
        {photo?.type === 'picked' && (
          <Image
            source={{ uri: photo.uri }}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        )}
        {photo?.type === 'stored' && (
          <StoredPhoto photoPath={photo.path} style={StyleSheet.absoluteFill} />
        )}
      </Touchable>
      {isSheetOpen && (
        <Sheet
          title={t('editor:photo.label')}
          onClose={() => setIsSheetOpen(false)}
        >
          <ListGroup>
            <ListRow
              icon="camera"
              label={t('editor:photo.source.camera')}
              onPress={() => selectSource('camera')}
            />
            <ListRow
              icon="images"
              label={t('editor:photo.source.gallery')}
              onPress={() => selectSource('gallery')}
            />
            {photo !== null && (
              <ListRow
                leading={<IconTile icon="trash" tone="error" />}
                label={t('editor:photo.remove')}
                onPress={removePhoto}
              />
            )}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 76,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.xs,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
});
