import { useState, type ReactElement } from 'react';

import { Page } from '../../../components/Page';
import { Loaded } from '../../../components/States';
import { useGo } from '../../../context/navigation';
import { useMay, useStation } from '../../../context/session';
import { useCommand } from '../../../context/useCommand';
import { together, useLive } from '../../../context/useLive';
import type { HandIn } from '../../../domain/runs/remittance';
import { t } from '../../../i18n';
import { confirmRemittance, enterRemittance, roadCategories } from '../../../services/runs/remitting';
import { runDetail } from '../../../services/runs/sheets';
import { LockedScreen } from './LockedScreen';
import { OwnerConfirms } from './OwnerConfirms';
import { RemitScreen } from './RemitScreen';

export function RemitContainer({ id }: { id: number }): ReactElement {
  const go = useGo();
  const { profiles } = useStation();
  const confirms = useMay('manage');
  const receives = useMay('counter');
  const state = together({ sheet: useLive(runDetail, id), categories: useLive(roadCategories) });
  const enter = useCommand(enterRemittance);
  const confirm = useCommand(confirmRemittance);
  const [forOwner, setForOwner] = useState<HandIn>();

  if (!state.data || state.error) {
    return (
      <Page title={t('runs.remit.title')}>
        <Loaded state={state}>{() => null}</Loaded>
      </Page>
    );
  }
  const { sheet, categories } = state.data;
  if (sheet.run.status === 'remitted') {
    const confirmedBy = profiles.find((profile) => profile.id === sheet.remittance?.confirmedBy)?.name ?? '';
    return <LockedScreen sheet={sheet} confirmedBy={confirmedBy} />;
  }

  const save = confirms ? confirm : enter;
  const closeOwner = (): void => {
    setForOwner(undefined);
    confirm.clearError();
  };
  return (
    <>
      <RemitScreen
        // The form starts again from what was last handed in.
        key={JSON.stringify(sheet.run.handIn)}
        sheet={sheet}
        categories={categories}
        confirms={confirms}
        receives={receives}
        command={save}
        onSave={(entry) => save.run(entry)}
        onCallOwner={setForOwner}
        onOpenStops={() => go.to('Drive', { id })}
      />
      {forOwner && (
        <OwnerConfirms
          sheet={sheet}
          entry={forOwner}
          command={confirm}
          onApprove={(credentials) => confirm.run(forOwner, closeOwner, credentials)}
          onClose={closeOwner}
        />
      )}
    </>
  );
}
