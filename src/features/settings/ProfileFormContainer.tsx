import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function ProfileFormContainer(): ReactElement {
  return <Page title="ProfileFormContainer">{null}</Page>;
}
