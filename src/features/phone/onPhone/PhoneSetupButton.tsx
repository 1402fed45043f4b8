import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { t } from '../../../i18n';
import { PairDialog } from '../lazyParts';

/** For the first launch. */
export function PhoneSetupButton(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        label={t('phone.pairing.setUp')}
        icon="smartphone"
        onPress={() => setOpen(true)}
        testID="phone-setup"
      />
      {open && <PairDialog onClose={() => setOpen(false)} />}
    </>
  );
}
