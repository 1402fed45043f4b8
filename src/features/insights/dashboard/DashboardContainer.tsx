import type { ReactElement } from 'react';

import { Page } from '../../../components/Page';
import { Loaded } from '../../../components/States';
import { useGo } from '../../../context/navigation';
import { useStation } from '../../../context/session';
import { useLive } from '../../../context/useLive';
import { t } from '../../../i18n';
import { overview } from '../../../services/insights/dashboard';
import { openRuns } from '../../../services/runs/sheets';
import { DashboardScreen } from './DashboardScreen';

export function DashboardContainer(): ReactElement {
  const go = useGo();
  const state = useLive(overview);
  const runs = useLive(openRuns);
  return (
    <Page title={useStation().station?.name ?? t('common.screens.dashboard')}>
      <Loaded state={state}>{(figures) => <DashboardScreen figures={figures} runs={runs} go={go} />}</Loaded>
    </Page>
  );
}
