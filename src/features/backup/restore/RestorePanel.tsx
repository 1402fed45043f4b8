import type { ReactElement } from 'react';

import { RestoreControls } from './RestoreControls';
import { useLedgerRestore } from './useLedgerRestore';

/** Picks a backup file, previews it and restores it. */
export function RestorePanel(): ReactElement {
  const flow = useLedgerRestore();
  return <RestoreControls flow={flow} offersPin={!flow.preview?.current} />;
}
