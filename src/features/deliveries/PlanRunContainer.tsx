import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function PlanRunContainer(): ReactElement {
  return <Page title="PlanRunContainer">{null}</Page>;
}
