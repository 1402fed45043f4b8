import { useState, type ReactElement, type ReactNode } from 'react';

import { Rows } from '../../components/Card';
import { ConfirmDialog, Dialog } from '../../components/Dialog';
import { Row } from '../../components/Row';
import type { CommandState } from '../../components/States';
import { useStation } from '../../context/session';
import { t } from '../../i18n';
import type { Credentials } from '../../services/people/identity';
import { PinDialog } from './PinDialog';
import { roleIcon } from './roleIcon';

interface OwnerApprovalProps {
  /** Pass the credentials to the command's `run`, which checks the PIN. */
  onApprove: (credentials: Credentials) => void;
  command: CommandState;
  onClose: () => void;
  /** What the owner is approving. */
  children?: ReactNode;
}

/** An owner approves one command on someone else's screen. That person stays signed in. */
export function OwnerApproval({ onApprove, command, onClose, children }: OwnerApprovalProps): ReactElement {
  const owners = useStation().profiles.filter(({ role, active }) => role === 'owner' && active);
  const [chosenId, setChosenId] = useState<number>();
  const owner = owners.find(({ id }) => owners.length === 1 || id === chosenId);
  if (!owner) {
    return (
      <Dialog title={t('people.whichOwner')} onClose={onClose}>
        <Rows>
          {owners.map((each) => (
            <Row
              key={each.id}
              title={each.name}
              icon={roleIcon(each.role)}
              onPress={() => setChosenId(each.id)}
            />
          ))}
        </Rows>
      </Dialog>
    );
  }
  const { id: profileId, name } = owner;
  if (owner.hasPin) {
    return (
      <PinDialog
        name={name}
        wrongPins={owner}
        error={command.error}
        onPin={(pin) => onApprove({ profileId, pin })}
        onClose={onClose}
      >
        {children}
      </PinDialog>
    );
  }
  return (
    <ConfirmDialog
      title={t('people.confirmAs', { name })}
      action={t('people.confirm')}
      command={command}
      onAction={() => onApprove({ profileId })}
      onClose={onClose}
    >
      {children}
    </ConfirmDialog>
  );
}
