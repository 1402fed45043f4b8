import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function InsightsContainer(): ReactElement {
  return <Page title="InsightsContainer">{null}</Page>;
}
