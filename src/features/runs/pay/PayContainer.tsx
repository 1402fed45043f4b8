import { useState, type ReactElement } from 'react';

import { Loaded } from '../../../components/States';
import { useLive } from '../../../context/useLive';
import type { PayAccount, PayEntry } from '../../../domain/runs/pay/account';
import { payAccount } from '../../../services/runs/pay/pay';
import type { ProfileCard } from '../../../services/station/station';
import { EntryDialog } from './EntryDialog';
import { HistoryDialog } from './HistoryDialog';
import { PayCard, type PayAction } from './PayCard';
import { PayDialog } from './PayDialog';
import { RatesDialog } from './RatesDialog';
import { SavedEntryDialog } from './SavedEntryDialog';

export function PayContainer({ driver }: { driver: ProfileCard }): ReactElement {
  const state = useLive(payAccount, driver.id);
  const [open, setOpen] = useState<PayAction | PayEntry>();

  function dialog(account: PayAccount): ReactElement | undefined {
    const props = { name: driver.name, account, onClose: () => setOpen(undefined) };
    if (typeof open === 'object') return <SavedEntryDialog {...props} entry={open} />;
    if (open === 'rates') return <RatesDialog {...props} />;
    if (open === 'history') return <HistoryDialog {...props} />;
    if (open === 'pay') return <PayDialog {...props} onPaid={setOpen} />;
    return open && <EntryDialog {...props} opensOn={open} />;
  }

  return (
    <Loaded state={state}>
      {(account) => (
        <>
          <PayCard account={account} onOpen={setOpen} />
          {dialog(account)}
        </>
      )}
    </Loaded>
  );
}
