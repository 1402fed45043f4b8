import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function DriverRecordContainer(): ReactElement {
  return <Page title="DriverRecordContainer">{null}</Page>;
}
