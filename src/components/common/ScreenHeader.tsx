import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const EXIT_ICONS = { back: 'chevron-left', close: 'x', cancel: 'x' } as const;

interface Props {
  title?: string;
  exitAction?: keyof typeof EXIT_ICONS;
  /** Icon buttons at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  exitAction = 'back',
  children,
}: Props): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={EXIT_ICONS[exitAction]}
        label={t(`common:exit.${exitAction}`)}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="header"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1, paddingStart: SPACING.xs },
});
