import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ConfirmDialog } from '../../components/Dialog';
import { FormPin, FormText } from '../../components/fields/FormFields';
import { showRecoveryCode } from '../../context/session';
import { useCommand } from '../../context/useCommand';
import { t } from '../../i18n';
import { recoverOwner } from '../../services/people/profiles';

export function RecoverDialog({
  profileId,
  onClose,
}: {
  profileId: number;
  onClose: () => void;
}): ReactElement {
  const { control, formState, getValues } = useForm({ mode: 'all', defaultValues: { code: '', pin: '' } });
  const recover = useCommand(recoverOwner);
  return (
    <ConfirmDialog
      title={t('people.recoverTitle')}
      action={t('common.save')}
      disabled={!formState.isValid}
      command={recover}
      onAction={() => recover.run({ profileId, ...getValues() }, showRecoveryCode)}
      onClose={onClose}
    >
      <FormText
        control={control}
        name="code"
        label={t('people.code')}
        hint={t('people.codeHint')}
        autoCapitalize="characters"
      />
      <FormPin control={control} name="pin" label={t('people.newPin')} />
    </ConfirmDialog>
  );
}
