import { useState, type ReactElement } from 'react';

import { useGo } from '../../../context/navigation';
import { useCommand } from '../../../context/useCommand';
import { t } from '../../../i18n';
import { checkMyData, type Checkup } from '../../../services/station/checkData';
import { CheckDataScreen } from './CheckDataScreen';

export function CheckDataContainer(): ReactElement {
  const go = useGo();
  const check = useCommand(checkMyData, { faultText: t('common.notRead') });
  const [checkup, setCheckup] = useState<Checkup>();
  const start = (): void => {
    setCheckup(undefined);
    check.run(undefined, setCheckup);
  };
  return (
    <CheckDataScreen
      checkup={checkup}
      state={check}
      onCheck={start}
      onOpen={(screen, id) => go.to(screen, { id })}
    />
  );
}
