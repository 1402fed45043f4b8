import type { ReactElement } from 'react';

import { Section } from '../../../components/Card';
import { Peso } from '../../../components/Peso';
import { useMay } from '../../../context/session';
import { sumOf } from '../../../domain/quantity';
import { t } from '../../../i18n';
import type { Told } from '../../../i18n/drawerText';
import { MOST_LISTED, type Review } from '../../../services/money/drawer/closing';
import { TickList, ToldRow, useNameOf } from '../figures/SumRows';
import { toldOdd } from './closeText';
import { CutShort, Hint, Listed } from './Listed';

export function ToldList({ items, testID }: { items: readonly Told[]; testID: string }): ReactElement {
  return (
    <Listed items={items} renderRow={(told) => <ToldRow key={told.key} told={told} testID={testID} />} />
  );
}

export function EwalletSection({ ewallet }: Pick<Review, 'ewallet'>): ReactElement | null {
  const mayTick = useMay('manage');
  if (ewallet.length === 0) return null;
  const total = ewallet.length < MOST_LISTED && <Peso centavos={sumOf(ewallet, (sum) => sum.centavos)} />;
  return (
    <Section title={t('money.drawer.ewallet')} action={total}>
      {mayTick && <Hint text={t('money.drawer.ewalletHint')} />}
      <TickList sums={ewallet} />
      <CutShort items={ewallet} />
    </Section>
  );
}

export function OddSection({ review }: { review: Review }): ReactElement {
  const odd = toldOdd(review, useNameOf());
  return (
    <Section title={t('money.drawer.odd')}>
      {odd.length === 0 && <Hint text={t('money.drawer.nothingOdd')} />}
      <ToldList items={odd} testID="odd-row" />
    </Section>
  );
}
