import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function RoutesContainer(): ReactElement {
  return <Page title="RoutesContainer">{null}</Page>;
}
