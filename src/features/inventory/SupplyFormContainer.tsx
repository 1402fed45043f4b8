import type { ReactElement } from 'react';

import { AbsentPage } from '../../components/LoadedPage';
import { announce } from '../../components/Toasts';
import { useGo } from '../../context/navigation';
import { useCommand } from '../../context/useCommand';
import { useOnce } from '../../context/useLive';
import { t } from '../../i18n';
import { saveSupply, supplyChoices } from '../../services/inventory/supplies';
import { SupplyFormScreen } from './SupplyFormScreen';

export function SupplyFormContainer({ id }: { id?: number }): ReactElement {
  const go = useGo();
  const choices = useOnce(supplyChoices, undefined);
  const save = useCommand(saveSupply);
  const supply = choices.data?.supplies.find((each) => each.id === id);
  if (!choices.data || supply?.id !== id) return <AbsentPage title={t('inventory.supply')} state={choices} />;
  return (
    <SupplyFormScreen
      {...choices.data}
      supply={supply}
      command={save}
      onSave={(form) =>
        save.run(form, () => {
          announce(t('common.saved'));
          go.back();
        })
      }
    />
  );
}
