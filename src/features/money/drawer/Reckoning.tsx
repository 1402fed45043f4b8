import type { ReactElement } from 'react';

import { Card, Divider, Section } from '../../../components/Card';
import { Peso } from '../../../components/Peso';
import { Fact } from '../../../components/Row';
import { expectedInDrawer, type Close } from '../../../domain/money/drawer/lines';
import { t } from '../../../i18n';

/** From the float to the expected cash, line by line. */
export function Reckoning({ floatCentavos, lines }: Pick<Close, 'floatCentavos' | 'lines'>): ReactElement {
  return (
    <Section title={t('money.drawer.shouldBe')}>
      <Card>
        <Fact label={t('money.drawer.lines.float')}>
          <Peso centavos={floatCentavos} />
        </Fact>
        {lines.map(({ line, centavos }) => (
          <Fact key={line} label={t(`money.drawer.lines.${line}`)}>
            <Peso centavos={centavos} signed />
          </Fact>
        ))}
        <Divider />
        <Fact label={t('money.drawer.expected')}>
          <Peso centavos={expectedInDrawer(floatCentavos, lines)} look="heading" testID="close-expected" />
        </Fact>
      </Card>
    </Section>
  );
}

export function Difference({ centavos }: { centavos: number }): ReactElement {
  const tone = centavos < 0 ? 'danger' : centavos > 0 ? 'accent' : 'success';
  return (
    <Fact label={t('money.drawer.difference')}>
      <Peso centavos={centavos} signed look="heading" tone={tone} testID="close-difference" />
    </Fact>
  );
}
