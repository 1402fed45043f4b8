import { useMemo, useState, type ReactElement } from 'react';

import { LeaveGuard } from '../../../components/FormPage';
import { Page } from '../../../components/Page';
import { Loaded } from '../../../components/States';
import { useSaveKey } from '../../../context/session';
import { useCommand } from '../../../context/useCommand';
import { useOnce } from '../../../context/useLive';
import { likeliestSheet } from '../../../domain/customers/import/layout';
import type { Sheet } from '../../../domain/customers/import/sheet';
import { previewRows, startDraft } from '../../../forms/customers/importDraft';
import { t } from '../../../i18n';
import { importCustomers, knownCustomers } from '../../../services/customers/importing';
import { PreviewScreen } from './PreviewScreen';

interface PreviewContainerProps {
  sheets: Sheet[];
  onImported: (count: number) => void;
  onCancel: () => void;
}

export function PreviewContainer({ sheets, onImported, onCancel }: PreviewContainerProps): ReactElement {
  const [key] = useSaveKey();
  const [draft, setDraft] = useState(() => startDraft(sheets[likeliestSheet(sheets)] as Sheet));
  const known = useOnce(knownCustomers, undefined);
  const command = useCommand(importCustomers);
  const { sheet, layout } = draft;
  const rows = useMemo(
    () => known.data && previewRows(sheet, layout, known.data),
    [sheet, layout, known.data],
  );
  if (!rows) {
    return (
      <Page title={t('customers.import.title')} narrow>
        <Loaded state={known}>{() => null}</Loaded>
      </Page>
    );
  }
  return (
    <>
      <PreviewScreen
        sheets={sheets}
        draft={draft}
        onDraft={setDraft}
        rows={rows}
        command={command}
        onConfirm={(people) => command.run({ key, people }, onImported)}
        onCancel={onCancel}
      />
      <LeaveGuard dirty={draft.unticked.size > 0} busy={command.busy} />
    </>
  );
}
