import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function RecoveryContainer({ error }: { error: unknown; onRecovered: () => void }): ReactElement {
  return <Page title={String(error)}>{null}</Page>;
}
