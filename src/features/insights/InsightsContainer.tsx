import { useState, type ReactElement } from 'react';

import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { useGo } from '../../context/navigation';
import { useToday } from '../../context/session';
import { together, useLive } from '../../context/useLive';
import { t } from '../../i18n';
import { salesOutlook, usageTrend } from '../../services/insights/insights';
import { listSupplies } from '../../services/inventory/supplies';
import { InsightsScreen } from './InsightsScreen';
import { UsageTrend } from './UsageTrend';

export function InsightsContainer(): ReactElement {
  const go = useGo();
  const today = useToday();
  const outlook = together({ sales: useLive(salesOutlook), supplies: useLive(listSupplies) });
  const [chosenId, setChosenId] = useState<number>();
  const supplies = outlook.data?.supplies.filter((supply) => !supply.archived) ?? [];
  const chosen = supplies.find(({ id }) => id === chosenId) ?? supplies[0];
  const usage = useLive(usageTrend, chosen?.id ?? 0, { skip: !chosen });
  return (
    <Page title={t('common.screens.insights')}>
      <Loaded state={outlook}>
        {({ sales }) => (
          <InsightsScreen
            today={today}
            sales={sales}
            supplies={supplies}
            trend={
              chosen && (
                <UsageTrend supplies={supplies} chosen={chosen} usage={usage} onChoose={setChosenId} />
              )
            }
            go={go}
          />
        )}
      </Loaded>
    </Page>
  );
}
