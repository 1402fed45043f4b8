import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function RouteFormContainer(): ReactElement {
  return <Page title="RouteFormContainer">{null}</Page>;
}
