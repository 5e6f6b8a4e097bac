import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetSection } from './SheetSection';

interface Props {
  overlayId: string;
  title: string;
  onClose: () => void;
}

export function SheetHeader({
  overlayId,
  title,
  onClose,
}: Props): ReactElement {
  const { t } = useFormatter();
  return (
    <SheetSection overlayId={overlayId} onClose={onClose} style={styles.header}>
      <AppText
        role="heading"
        variant="header"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton
        icon="x"
        color="secondaryText"
        label={t('common:exit.close')}
        onPress={onClose}
      />
    </SheetSection>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: 0,
    paddingTop: SPACING.gutter,
    paddingBottom: SPACING.xs,
    paddingEnd: SPACING.sm,
  },
  title: { flex: 1, paddingTop: SPACING.sm },
});
