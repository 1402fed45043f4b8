import { useState, type ReactElement } from 'react';

import { useGo } from '../../../context/navigation';
import { useToday } from '../../../context/session';
import { useCommand } from '../../../context/useCommand';
import { addDays, type Day } from '../../../domain/days';
import { t } from '../../../i18n';
import { checkMyData, type Checkup } from '../../../services/station/checkData';
import { CheckDataScreen } from './CheckDataScreen';
import { MoveDateDialog } from './MoveDateDialog';

export function CheckDataContainer(): ReactElement {
  const go = useGo();
  const check = useCommand(checkMyData, { faultText: t('common.notRead') });
  const [checkup, setCheckup] = useState<Checkup>();
  const today = useToday();
  const [moving, setMoving] = useState<Day>();
  const start = (): void => {
    setCheckup(undefined);
    check.run(undefined, setCheckup);
  };
  return (
    <>
      <CheckDataScreen
        checkup={checkup}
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
