import type { ReactElement } from 'react';

import { Card, Divider, Section } from '../../../components/Card';
import { FirstRows } from '../../../components/FirstRows';
import { Columns } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { Peso } from '../../../components/Peso';
import { Fact, Row } from '../../../components/Row';
import { Empty, Loaded } from '../../../components/States';
import { useGo } from '../../../context/navigation';
import { useLive } from '../../../context/useLive';
import { t } from '../../../i18n';
import { categoryText } from '../../../i18n/categoryText';
import { dayText, monthText } from '../../../i18n/format';
import { monthProfit } from '../../../services/money/figures/takings';
import { showMonthOf } from '../../expenses';

export function ProfitContainer(): ReactElement {
  const go = useGo();
  return (
    <Page title={t('money.figures.profit')}>
      <Loaded state={useLive(monthProfit)}>
        {({ today, collected, expenses, netProfit, days, categories }) => (
          <>
            <Section title={monthText(today)}>
              <Card>
                <Fact label={t('money.figures.collected')}>
                  <Peso {...collected} />
                </Fact>
                <Fact label={t('money.figures.expenses')}>
                  <Peso {...expenses} centavos={-expenses.centavos} />
                </Fact>
                <Divider />
                <Fact label={t('money.figures.profit')}>
                  <Peso
                    {...netProfit}
                    look="heading"
                    tone={netProfit.centavos < 0 ? 'danger' : 'success'}
                    testID="profit-total"
                  />
                </Fact>
              </Card>
            </Section>
            <Columns>
              <Section title={t('money.figures.collected')}>
                <FirstRows
                  items={days}
                  empty={<Empty icon="inbox" title={t('money.figures.nothing')} />}
                  renderRow={({ day, total }) => (
                    <Row key={day} title={dayText(day)} onPress={() => go.to('Takings', { day })}>
                      <Peso {...total} />
                    </Row>
                  )}
                />
              </Section>
              <Section title={t('money.figures.expenses')}>
                <FirstRows
                  items={categories}
                  empty={<Empty icon="file-text" title={t('money.figures.noExpenses')} />}
                  renderRow={({ category, total }) => (
                    <Row
                      key={category}
                      title={categoryText(category)}
                      onPress={() => {
                        showMonthOf(today);
                        go.to('Expenses');
                      }}
                    >
                      <Peso {...total} />
                    </Row>
                  )}
                />
              </Section>
            </Columns>
          </>
        )}
      </Loaded>
    </Page>
  );
}
