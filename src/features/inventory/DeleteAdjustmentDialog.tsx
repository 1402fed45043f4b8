import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../components/Dialog';
import { announce } from '../../components/Toasts';
import { useToday } from '../../context/session';
import { useCommand } from '../../context/useCommand';
import { isBeforeCount } from '../../domain/inventory/moves';
import type { Supply } from '../../domain/records';
import { t } from '../../i18n';
import { deleteAdjustment, type LoggedMove } from '../../services/inventory/supplies';
import { MoveRow } from './MoveRow';

interface Props {
  supply: Supply;
  move: LoggedMove;
  onClose: () => void;
}

export function DeleteAdjustmentDialog({ supply, move, onClose }: Props): ReactElement {
  const remove = useCommand(deleteAdjustment);
  const counted = isBeforeCount(supply, move, useToday());
  const finish = (): void => {
    announce(t('inventory.adjust.deleted'));
    onClose();
  };
  return (
    <ConfirmDialog
      title={t('inventory.adjust.deleteTitle')}
      text={t(counted ? 'inventory.adjust.deleteCountedText' : 'inventory.adjust.deleteText')}
      action={t('common.delete')}
      tone="danger"
      command={remove}
      onAction={() => remove.run(move.id, finish)}
      onClose={onClose}
    >
      <MoveRow move={move} supply={supply} />
    </ConfirmDialog>
  );
}
