import { useState, type ReactElement } from 'react';

import { useGo } from '../../../context/navigation';
import { useToday } from '../../../context/session';
import { addDays, type Day } from '../../../domain/days';
import { t } from '../../../i18n';
import { checkMyData } from '../../../services/station/checkData';
import { useJob } from '../../backup';
import { CheckDataScreen } from './CheckDataScreen';
import { MoveDateDialog } from './MoveDateDialog';

export function CheckDataContainer(): ReactElement {
  const go = useGo();
  const check = useJob('check', checkMyData, { faultText: t('common.notRead') });
  const today = useToday();
  const [moving, setMoving] = useState<Day>();
  const start = (): void => check.start({});
  return (
    <>
      <CheckDataScreen
        checkup={check.output}
        state={check}
        onCheck={start}
        onOpen={(screen, id) => go.to(screen, { id })}
        onMove={(day = addDays(today, -1)) => setMoving(day)}
      />
      {moving && (
        <MoveDateDialog
          day={moving}
          onMoved={() => {
            setMoving(undefined);
            start();
          }}
          onClose={() => setMoving(undefined)}
        />
      )}
    </>
  );
}
