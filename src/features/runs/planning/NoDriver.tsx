import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useGo } from '../../../context/navigation';
import { useMay } from '../../../context/session';
import { t } from '../../../i18n';
import { useDrivers } from './useDrivers';

/** Until the station has a driver, leads the owner to add one. */
export function NoDriver(): ReactElement | null {
  const go = useGo();
  const mayAdd = useMay('manage');
  if (useDrivers().hiredIds.length > 0) return null;
  return (
    <Notice tone="accent" text={t(mayAdd ? 'runs.noDriverHint' : 'runs.noDriverStaff')}>
      {mayAdd && (
        <Button
          label={t('runs.noDriver')}
          kind="plain"
          tone="accent"
          icon="user-plus"
          onPress={() => go.to('NewProfile', { role: 'driver' })}
          testID="driver-add"
        />
      )}
    </Notice>
  );
}
