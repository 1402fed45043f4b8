import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { showRecoveryCode, useSession } from '../../context/session';
import { t } from '../../i18n';

export function RecoveryCodeDialog(): ReactElement | null {
  const code = useSession((session) => session.recoveryCode);
  if (!code) return null;
  const close = (): void => showRecoveryCode({});
  const done = <Button label={t('people.codeDone')} kind="solid" onPress={close} testID="recovery-done" />;
  return (
    <Dialog title={t('people.codeTitle')} onClose={close} footer={done}>
      <Text look="title" tone="primary" center selectable testID="recovery-code">
        {code}
      </Text>
      <Text>{t('people.codeText')}</Text>
    </Dialog>
  );
}
