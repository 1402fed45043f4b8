import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { useGo } from '../../../context/navigation';
import { useMay } from '../../../context/session';
import { t } from '../../../i18n';

export function CloseDayButton(): ReactElement {
  const go = useGo();
  return (
    <Button
      label={t('money.drawer.title')}
      kind="plain"
      onPress={() => go.to('CloseDay')}
      testID="close-day"
    />
  );
}

/** For Quick Order. The owner has the Dashboard's, and sees nothing here. */
export function StaffCloseDayButton(): ReactElement | null {
  return useMay('manage') ? null : <CloseDayButton />;
}
