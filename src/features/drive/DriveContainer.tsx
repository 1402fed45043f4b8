import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function DriveContainer(): ReactElement {
  return <Page title="DriveContainer">{null}</Page>;
}
