import type { ReactElement } from 'react';

import { Rows } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import type { IconName } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { useMay } from '../../../context/session';
import { offeredActions, type AccountAction } from '../../../domain/customers/account/actions';
import type { Account } from '../../../domain/money/account';
import { t } from '../../../i18n';

const ICONS: Record<AccountAction, IconName> = {
  deposit: 'download',
  depositRefund: 'upload',
  depositUsed: 'check-circle',
  depositKept: 'lock',
  refund: 'corner-up-left',
  writeOff: 'slash',
  takeBack: 'rotate-ccw',
};

interface AccountMenuProps {
  name: string;
  account: Account;
  onPick: (task: AccountAction | 'statement') => void;
  onClose: () => void;
}

/** The rarer things to do, and of those only what applies to this account and this user. */
export function AccountMenu({ name, account, onPick, onClose }: AccountMenuProps): ReactElement {
  return (
    <Dialog title={t('customers.account.of', { name })} onClose={onClose}>
      <Rows>
        <Row
          icon="file-text"
          title={t('customers.account.statement.action')}
          onPress={() => onPick('statement')}
          testID="account-statement"
        />
        {offeredActions(account, useMay('manage')).map((action) => (
          <Row
            key={action}
            icon={ICONS[action]}
            title={t(`customers.account.action.${action}.title`)}
            onPress={() => onPick(action)}
            testID={`account-${action}`}
          />
        ))}
      </Rows>
    </Dialog>
  );
}
