import type { ReactElement, ReactNode } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { translateError } from '../../i18n/failures';
import { ActionBar } from '../common/ActionBar';
import { Banner } from '../common/Banner';
import { ScrollContent } from '../common/ScrollContent';
import { StateView } from '../common/StateView';

interface Props {
  title: string;
  error: unknown;
  note?: string;
  /** The button that picks another file. */
  children: ReactNode;
}

/** Explains why a picked file could not be restored or imported. */
export function FileFailure({
  title,
  error,
  note,
  children,
}: Props): ReactElement {
  const { t } = useFormatter();
  return (
    <>
      <ScrollContent>
        <StateView
          icon="circle-alert"
          tone="error"
          title={title}
          message={translateError(t, error)}
        />
        {note !== undefined && <Banner icon="shield-check" message={note} />}
      </ScrollContent>
      <ActionBar>{children}</ActionBar>
    </>
  );
}
