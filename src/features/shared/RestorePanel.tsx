import type { ReactElement } from 'react';

import { RestoreControls } from './restore/RestoreControls';
import { useLedgerRestore } from './restore/useLedgerRestore';

/** Picks a backup file, previews it and restores it. */
export function RestorePanel(): ReactElement {
  const flow = useLedgerRestore();
  return <RestoreControls flow={flow} offersPin={!flow.preview?.current} />;
}
