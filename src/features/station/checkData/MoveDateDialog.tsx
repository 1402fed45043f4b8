import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../../components/Dialog';
import { byRule, checks } from '../../../components/fields/checks';
import { DateField } from '../../../components/fields/DateField';
import { Notice } from '../../../components/Notice';
import { announce } from '../../../components/Toasts';
import { useToday } from '../../../context/session';
import { useCommand } from '../../../context/useCommand';
import { useLive } from '../../../context/useLive';
import type { Day } from '../../../domain/days';
import { checkDateMove } from '../../../domain/station/wrongDates';
import { errorText, refusalText, t } from '../../../i18n';
import { fullDayText, numberText } from '../../../i18n/format';
import { moveToRightDay, previewDateMove } from '../../../services/station/wrongDates';

interface MoveDateDialogProps {
  /** The wrong day to start with. */
  day: Day;
  onMoved: () => void;
  onClose: () => void;
}

export function MoveDateDialog({ day, onMoved, onClose }: MoveDateDialogProps): ReactElement {
  const today = useToday();
  const [wrongDay, setWrongDay] = useState(day);
  const [rightDay, setRightDay] = useState(today);
  const move = { wrongDay, rightDay };
  const wrongError = checks.day(wrongDay);
  const rightError = wrongError ? undefined : byRule(() => checkDateMove(move, today))(rightDay);
  const skip = Boolean(wrongError ?? rightError);
  const { data: preview, error } = useLive(previewDateMove, move, { skip });
  const command = useCommand(moveToRightDay);
  const done = (): void => {
    announce(t('station.clock.move.done', { day: fullDayText(rightDay) }));
    onMoved();
  };
  return (
    <ConfirmDialog
      title={t('station.clock.move.title')}
      action={t('station.clock.move.action')}
      disabled={!preview?.records}
      command={command}
      onAction={() => command.run(move, done)}
      onClose={onClose}
    >
      <DateField
        label={t('station.clock.move.wrongDay')}
        value={wrongDay}
        onChange={setWrongDay}
        error={wrongError}
        testID="move-wrong-day"
      />
      <DateField
        label={t('station.clock.move.rightDay')}
        value={rightDay}
        onChange={setRightDay}
        latest={today}
        error={rightError}
        testID="move-right-day"
      />
      {error ? <Notice text={errorText(error, t('common.notRead'))} /> : null}
      {preview && (
        <Notice
          tone="accent"
          text={
            preview.records === 0
              ? refusalText('nothingOnDay')
              : t('station.clock.move.preview', {
                  records: numberText(preview.records),
                  orders: numberText(preview.orders),
                })
          }
          testID="move-preview"
        />
      )}
    </ConfirmDialog>
  );
}
