import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function ExpensesContainer(): ReactElement {
  return <Page title="ExpensesContainer">{null}</Page>;
}
