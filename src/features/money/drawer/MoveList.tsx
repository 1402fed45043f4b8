import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../../components/Dialog';
import { announce } from '../../../components/Toasts';
import { useProfile } from '../../../context/session';
import { useCommand } from '../../../context/useCommand';
import type { Period } from '../../../domain/money/drawer/closing';
import { canTakeBack } from '../../../domain/money/drawer/entries';
import { pesos } from '../../../domain/pesos';
import { t } from '../../../i18n';
import { toldMove } from '../../../i18n/drawerText';
import type { MoveEntry } from '../../../services/money/drawer/closing';
import { takeBackEntry } from '../../../services/money/drawer/entries';
import { ToldRow, useNameOf } from '../figures/SumRows';
import { Listed } from './Listed';

interface MoveListProps {
  moves: readonly MoveEntry[];
  period: Period;
  closed?: boolean;
}

/** A tap on a paid-out, or on the owner's own cash, offers to take it back. */
export function MoveList({ moves, period, closed }: MoveListProps): ReactElement {
  const [nameOf, profile, command] = [useNameOf(), useProfile(), useCommand(takeBackEntry)];
  const [chosen, setChosen] = useState<MoveEntry>();
  const mayTakeBack = (move: MoveEntry): boolean =>
    canTakeBack(move, move.netCentavos) &&
    (profile?.role === 'owner' || (!closed && move.by === profile?.id));
  const close = (): void => {
    command.clearError();
    setChosen(undefined);
  };
  return (
    <>
      <Listed
        items={moves}
        renderRow={(move) => (
          <ToldRow
            key={move.id}
            told={toldMove(move, nameOf, period.moves.after)}
            onPress={mayTakeBack(move) ? () => setChosen(move) : undefined}
            testID="move-row"
          />
        )}
      />
      {chosen && (
        <ConfirmDialog
          title={t('money.drawer.takeBackTitle', { amount: pesos(Math.abs(chosen.netCentavos)) })}
          text={t(closed ? 'money.drawer.takeBackClosedHint' : 'money.drawer.takeBackHint')}
          action={t('money.drawer.takeBack')}
          tone="danger"
          command={command}
          onAction={() =>
            command.run(chosen.id, () => {
              announce(t('money.drawer.takenBack'));
              close();
            })
          }
          onClose={close}
        />
      )}
    </>
  );
}
