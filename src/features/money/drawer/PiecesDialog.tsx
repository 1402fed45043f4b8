import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ConfirmDialog } from '../../../components/Dialog';
import { checks, orBlank } from '../../../components/fields/checks';
import { FormNumber } from '../../../components/fields/FormFields';
import { Grid } from '../../../components/Layout';
import { DENOMINATIONS, worthOf, type Pieces } from '../../../domain/money/drawer/closing';
import { pesos } from '../../../domain/pesos';
import { readPieces, typedPieces } from '../../../forms/money/drawer/countDraft';
import { t } from '../../../i18n';

interface PiecesDialogProps {
  pieces: Pieces | undefined;
  onUse: (pieces: Pieces) => void;
  onClose: () => void;
}

export function PiecesDialog({ pieces, onUse, onClose }: PiecesDialogProps): ReactElement {
  const { control, formState } = useForm({ mode: 'all', defaultValues: { counts: typedPieces(pieces) } });
  const counted = readPieces(useWatch({ control, name: 'counts' }));
  return (
    <ConfirmDialog
      title={t('money.drawer.byPieces')}
      action={t('money.drawer.useTotal', { amount: pesos(worthOf(counted)) })}
      disabled={!formState.isValid}
      onAction={() => onUse(counted)}
      onClose={onClose}
    >
      <Grid columns={2}>
        {DENOMINATIONS.map((centavos, index) => (
          <FormNumber
            key={centavos}
            control={control}
            name={`counts.${index}`}
            label={t('money.drawer.piecesOf', { amount: pesos(centavos).replace('.00', '') })}
            check={orBlank(checks.count)}
            autoFocus={index === 0}
            testID={`pieces-${centavos}`}
          />
        ))}
      </Grid>
    </ConfirmDialog>
  );
}
