import type { ReactElement } from 'react';
import { getLastOutput } from '../standIns/browserSharing';
import { usePolledValue } from './usePolledValue';

export function LastOutput(): ReactElement {
  const output = usePolledValue(getLastOutput);

  return <p>{output ?? 'None. Links and shared text appear here.'}</p>;
}
