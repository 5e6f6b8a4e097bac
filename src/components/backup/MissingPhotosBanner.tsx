import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { Banner } from '../common/Banner';

const MAX_LISTED_TITLE_COUNT = 3;

interface Props {
  titles: string[];
}

export function MissingPhotosBanner({ titles }: Props): ReactElement | null {
  const { t } = useFormatter();
  if (titles.length === 0) {
    return null;
  }

  const listedTitles = titles
    .slice(0, MAX_LISTED_TITLE_COUNT)
    .join(t('common:listSeparator'));
  const unlistedCount = titles.length - MAX_LISTED_TITLE_COUNT;
  const titleList =
    unlistedCount > 0
      ? t('backup:create.moreTitles', { titles: listedTitles, unlistedCount })
      : listedTitles;
  return (
    <Banner
      tone="accent"
      icon="image"
      message={t('backup:create.missingPhotos', {
        count: titles.length,
        titles: titleList,
      })}
    />
  );
}
