import {
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { selectLanguage } from '../../domain/language';
import { useDependencies } from '../../hooks/useDependencies';
import { FormatterContext } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { createFormatter } from '../../i18n/formatter';

export function FormatterProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { device } = useDependencies();
  const today = useToday();
  const language = useSyncExternalStore(device.subscribeToForeground, () =>
    selectLanguage(device.getLocale().languageTags),
  );
  const formatter = useMemo(
    () => createFormatter(language, today),
    [language, today],
  );

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
