import type { ReactElement } from 'react';

import { AbsentPage } from '../../components/LoadedPage';
import { announce } from '../../components/Toasts';
import { useGo } from '../../context/navigation';
import { useCommand } from '../../context/useCommand';
import { useOnce } from '../../context/useLive';
import { t } from '../../i18n';
import { deleteSupply, saveSupply, supplyChoices } from '../../services/inventory/supplies';
import { SupplyFormScreen } from './SupplyFormScreen';

export function SupplyFormContainer({ id }: { id?: number }): ReactElement {
  const go = useGo();
  const choices = useOnce(supplyChoices, id);
  const save = useCommand(saveSupply);
  const remove = useCommand(deleteSupply);
  const supply = choices.data?.supplies.find((each) => each.id === id);
  if (!choices.data || supply?.id !== id) return <AbsentPage title={t('inventory.supply')} state={choices} />;

  const leave = (news: string): void => {
    announce(news);
    go.back();
  };
  const { deletable, ...lists } = choices.data;
  const deletion = supply && {
    title: t('inventory.deleteTitle', { name: supply.name }),
    text: t('inventory.deleteText'),
    command: remove,
    onAction: () => remove.run(supply.id, () => leave(t('inventory.deleted'))),
  };
  return (
    <SupplyFormScreen
      {...lists}
      supply={supply}
      command={save}
      onSave={(form) => save.run(form, () => leave(t('common.saved')))}
      deletion={deletable ? deletion : undefined}
    />
  );
}
