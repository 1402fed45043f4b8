import type { ReactElement } from 'react';

import { Page } from '../../components/Page';

export function SettingsContainer(): ReactElement {
  return <Page title="SettingsContainer">{null}</Page>;
}
