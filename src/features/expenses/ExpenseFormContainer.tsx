import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function ExpenseFormContainer(): ReactElement {
  return <Page title="ExpenseFormContainer">{null}</Page>;
}
