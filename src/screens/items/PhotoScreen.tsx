import type { ReactElement } from 'react';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { PhotoViewer } from '../../components/detail/PhotoViewer';
import { useFormatter } from '../../hooks/useFormatter';
import type { RouteProps } from '../../types/navigation';

export function PhotoScreen({ route }: RouteProps<'Photo'>): ReactElement {
  const { photoPath, title } = route.params;
  const { t } = useFormatter();
  return (
    <Screen>
      <PhotoViewer
        photoPath={photoPath}
        label={t('items:detail.photoOf', { title })}
      />
      <ScreenHeader exitAction="close" />
    </Screen>
  );
}
