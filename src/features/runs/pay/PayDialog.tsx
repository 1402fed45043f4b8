import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../../components/Dialog';
import { Toggle } from '../../../components/fields/Toggle';
import { useSaveKey } from '../../../context/session';
import { useCommand } from '../../../context/useCommand';
import { pesos } from '../../../domain/pesos';
import { nextSlip, shortagesOpen, slipCash, type PayEntry } from '../../../domain/runs/pay/account';
import { t } from '../../../i18n';
import { payDriver } from '../../../services/runs/pay/pay';
import type { PayDialogProps } from './dialogProps';
import { SlipFacts } from './SlipFacts';

export function PayDialog({
  name,
  account,
  onClose,
  onPaid,
}: PayDialogProps & { onPaid: (entry: PayEntry) => void }): ReactElement | null {
  const [key] = useSaveKey();
  const command = useCommand(payDriver);
  const [deductShortages, setDeductShortages] = useState(false);
  const [viaDrawer, setViaDrawer] = useState(true);
  const slip = nextSlip(account, deductShortages);
  if (!slip) return null;
  const shortages = shortagesOpen(account);
  return (
    <ConfirmDialog
      title={t('people.pay.slip.payTitle', { name })}
      action={t('people.pay.slip.confirm', { amount: pesos(slipCash(slip)) })}
      command={command}
      onAction={() => command.run({ key, driverId: account.driverId, deductShortages, viaDrawer }, onPaid)}
      onClose={onClose}
      testID="pay-confirm"
    >
      <SlipFacts slip={slip} flagged={account.terms?.flagged} />
      {shortages > 0 && (
        <Toggle
          label={t('people.pay.slip.deduct', { amount: pesos(shortages) })}
          value={deductShortages}
          onChange={setDeductShortages}
          testID="pay-deduct"
        />
      )}
      {slipCash(slip) > 0 && (
        <Toggle
          label={t('people.pay.fromDrawer')}
          value={viaDrawer}
          onChange={setViaDrawer}
          testID="pay-drawer"
        />
      )}
    </ConfirmDialog>
  );
}
