import { useState, type ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { List } from '../../../components/List';
import { Page } from '../../../components/Page';
import { Peso } from '../../../components/Peso';
import { Pills } from '../../../components/Pills';
import { Fact } from '../../../components/Row';
import { Empty } from '../../../components/States';
import { useToday } from '../../../context/session';
import { useLive, usePaged } from '../../../context/useLive';
import { isDay, type Day } from '../../../domain/days';
import { t } from '../../../i18n';
import { fullDayText } from '../../../i18n/format';
import { dayFigures, listTakings, type TakingsName } from '../../../services/money/figures/takings';
import { SumRow } from './SumRows';

/** One day's sums. It opens on today's cash, or on all that was collected on a day that is named. */
export function TakingsContainer(params: { day?: Day }): ReactElement {
  const today = useToday();
  const day = params.day && isDay(params.day) ? params.day : today;
  const [figure, setFigure] = useState<TakingsName>(params.day ? 'collected' : 'cash');
  const total = useLive(dayFigures, day).data?.[figure];
  return (
    <Page title={t('money.figures.moneyIn')} narrow fixed>
      <Pills<TakingsName>
        label={t('money.figures.show')}
        value={figure}
        onChange={setFigure}
        options={[
          { value: 'cash', label: t('common.method.cash') },
          { value: 'ewallet', label: t('common.method.ewallet') },
          { value: 'collected', label: t('money.figures.collected') },
        ]}
      />
      <Card>
        <Fact label={t('money.figures.totalOf', { day: fullDayText(day) })}>
          {total && <Peso {...total} look="heading" testID="takings-total" />}
        </Fact>
      </Card>
      <List
        backToTopOn={figure}
        state={usePaged(listTakings, { day, figure, after: undefined })}
        keyOf={({ id }) => id}
        renderRow={(sum) => <SumRow sum={sum} />}
        empty={
          <Empty icon="inbox" title={t('money.figures.nothing')} hint={t('money.figures.nothingHint')} />
        }
      />
    </Page>
  );
}
