import { VOID_CODES } from '../domain/money/sums';
import { takingsOf, type Split } from '../domain/money/tender';
import { pesos } from '../domain/pesos';
import { t } from '.';
import { joined } from './format';

/** "₱100.00 e-wallet · ₱25.00 cash given back", or nothing. */
export function moneyText({
  cashCentavos = 0,
  ewalletCentavos = 0,
}: {
  cashCentavos?: number;
  ewalletCentavos?: number;
}): string {
  return joined(
    cashCentavos > 0 && t('money.moved.cash', { amount: pesos(cashCentavos) }),
    ewalletCentavos > 0 && t('money.moved.ewallet', { amount: pesos(ewalletCentavos) }),
    cashCentavos < 0 && t('money.moved.cashBack', { amount: pesos(-cashCentavos) }),
    ewalletCentavos < 0 && t('money.moved.ewalletBack', { amount: pesos(-ewalletCentavos) }),
  );
}

/** What saving a split records, and where the part beyond the order goes. */
export function splitText(split: Split): string {
  return joined(
    moneyText(takingsOf(split)),
    split.toOldCentavos > 0 && t('money.moved.toOld', { amount: pesos(split.toOldCentavos) }),
    split.advanceCentavos > 0 && t('money.moved.toAdvance', { amount: pesos(split.advanceCentavos) }),
  );
}

export function voidText({ reason }: { reason: string }): string {
  const code = VOID_CODES.find((each) => each === reason);
  return t('orders.void.because', { reason: code ? t(`money.voidCodes.${code}`) : reason });
}
