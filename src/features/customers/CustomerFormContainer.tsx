import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function CustomerFormContainer(): ReactElement {
  return <Page title="CustomerFormContainer">{null}</Page>;
}
