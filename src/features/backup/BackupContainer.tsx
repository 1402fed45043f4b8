import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function BackupContainer(): ReactElement {
  return <Page title="BackupContainer">{null}</Page>;
}
