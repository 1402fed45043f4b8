import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { Across } from '../../../components/Layout';
import { Peso } from '../../../components/Peso';
import { Fact } from '../../../components/Row';
import { Words } from '../../../components/Text';
import { t } from '../../../i18n';
import { differenceTone } from '../PastRunRow';

const VERDICTS = { danger: 'remit.short', accent: 'remit.over', success: 'remit.exact' } as const;

/** A dash until there is a valid amount to compare. */
export function Difference({
  centavos,
  testID = 'remit-difference',
}: {
  centavos: number | undefined;
  testID?: string;
}): ReactElement {
  const tone = differenceTone(centavos ?? 0);
  return (
    <Fact label={t('remit.difference')}>
      {centavos === undefined ? (
        <Words look="title" tone="quiet" testID={testID}>
          {t('remit.unknown')}
        </Words>
      ) : (
        <Across>
          <Badge label={t(VERDICTS[tone])} tone={tone} />
          <Peso centavos={centavos} signed look="title" tone={tone} testID={testID} />
        </Across>
      )}
    </Fact>
  );
}

/** What was handed over, and what was spent if anything was. */
export function HandedOver({
  cashCentavos,
  spentCentavos,
}: {
  cashCentavos: number;
  spentCentavos: number;
}): ReactElement {
  return (
    <>
      <Fact label={t('remit.cash')}>
        <Peso centavos={cashCentavos} />
      </Fact>
      {spentCentavos > 0 && (
        <Fact label={t('remit.spent')}>
          <Peso centavos={spentCentavos} />
        </Fact>
      )}
    </>
  );
}
