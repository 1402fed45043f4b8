import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function ItemFormContainer(): ReactElement {
  return <Page title="ItemFormContainer">{null}</Page>;
}
