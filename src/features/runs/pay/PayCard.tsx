import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Inline } from '../../../components/Layout';
import { Peso } from '../../../components/Peso';
import { Fact } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { advancesOpen, nextSlip, shortagesOpen, type PayAccount } from '../../../domain/runs/pay/account';
import { t } from '../../../i18n';

export type PayAction = 'rates' | 'history' | 'pay' | 'advance' | 'shortageRepaid' | 'spendingRepaid';

interface PayCardProps {
  account: PayAccount;
  onOpen: (action: PayAction) => void;
}

export function PayCard({ account, onOpen }: PayCardProps): ReactElement {
  const { terms, since, spendingOwedCentavos } = account;
  const button = (action: PayAction, label: string, look?: Partial<ButtonProps>): ReactElement => (
    <Button label={label} onPress={() => onOpen(action)} testID={`pay-open-${action}`} {...look} />
  );
  const figure = (label: string, centavos: number, testID: string): ReactElement | false =>
    centavos > 0 && (
      <Fact label={label}>
        <Peso centavos={centavos} testID={testID} />
      </Fact>
    );
  const links = (
    <Inline wrap>
      {button('rates', t(terms ? 'people.pay.rates' : 'people.pay.setUp'), { kind: 'plain' })}
      {(terms || since.length > 0) && button('history', t('people.pay.history'), { kind: 'plain' })}
    </Inline>
  );
  if (!terms && spendingOwedCentavos === 0) return links;

  const slip = nextSlip(account, false);
  const shortages = shortagesOpen(account);
  return (
    <Card testID="pay-card">
      <Inline spread wrap>
        <Text look="strong">{t('people.pay.title')}</Text>
        {links}
      </Inline>
      {slip ? (
        <Fact label={t('people.pay.earnedOn', { count: slip.runs })}>
          <Peso centavos={slip.earnedCentavos} flagged={terms?.flagged} look="title" testID="pay-earned" />
        </Fact>
      ) : (
        terms && <Text tone="quiet">{t('people.pay.noRuns')}</Text>
      )}
      {figure(t('people.pay.advances'), advancesOpen(account), 'pay-advances')}
      {figure(t('people.pay.shortages'), shortages, 'pay-shortages')}
      {figure(t('people.pay.spendingOwed'), spendingOwedCentavos, 'pay-owed')}
      <Inline wrap>
        {terms && button('advance', t('people.pay.kind.advance'), { fill: true })}
        {shortages > 0 && button('shortageRepaid', t('people.pay.settle'), { fill: true })}
        {spendingOwedCentavos > 0 && button('spendingRepaid', t('people.pay.repay'), { fill: true })}
      </Inline>
      {slip && button('pay', t('people.pay.pay'), { kind: 'solid' })}
    </Card>
  );
}
