import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { useDependencies } from '../../hooks/useDependencies';

interface Props extends ImageProps {
  photoPath: string;
}

/** expo-image decodes at the displayed size, which keeps a list of photos small in memory. */
export function StoredPhoto({ photoPath, ...imageProps }: Props): ReactElement {
  const { documentFiles } = useDependencies();
  return (
    <Image
      source={{ uri: documentFiles.getFileUri(photoPath) }}
      recyclingKey={photoPath}
      // A disk cache would keep a copy after the item is deleted.
      cachePolicy="memory"
      {...imageProps}
    />
  );
}
