import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function ProductFormContainer(): ReactElement {
  return <Page title="ProductFormContainer">{null}</Page>;
}
