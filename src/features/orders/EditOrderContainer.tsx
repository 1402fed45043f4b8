import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function EditOrderContainer(): ReactElement {
  return <Page title="EditOrderContainer">{null}</Page>;
}
