import { useState, type ReactElement } from 'react';

import { Page } from '../../../components/Page';
import { Loaded } from '../../../components/States';
import { announce } from '../../../components/Toasts';
import { useGo } from '../../../context/navigation';
import { useMay } from '../../../context/session';
import { together, useLive } from '../../../context/useLive';
import { t } from '../../../i18n';
import { shareText } from '../../../native/shareText';
import { listProducts } from '../../../services/inventory/products';
import { runDetail } from '../../../services/runs/sheets';
import { DeleteRunDialog, EditRunDialog, EndEarlyDialog, StopDialog } from './RunDialogs';
import { RunScreen, type RunTask } from './RunScreen';
import { AddStopsDialog, PassStopsDialog, ReorderDialog } from './StopListDialogs';
import { runText } from './wording';

const DIALOGS = {
  add: AddStopsDialog,
  reorder: ReorderDialog,
  pass: PassStopsDialog,
  edit: EditRunDialog,
  endEarly: EndEarlyDialog,
  delete: DeleteRunDialog,
};

export function RunContainer({ id }: { id: number }): ReactElement {
  const go = useGo();
  const mayDrive = useMay('drive');
  const [task, setTask] = useState<RunTask>();
  const [shareError, setShareError] = useState<string>();
  const state = together({ sheet: useLive(runDetail, id), products: useLive(listProducts) });
  const name = state.data?.sheet.driverName;
  const close = (): void => setTask(undefined);
  const Task = typeof task === 'string' ? DIALOGS[task] : undefined;

  function share(text: string): void {
    setShareError(undefined);
    shareText(text).then(
      (way) => way === 'clipboard' && announce(t('runs.run.copied')),
      () => setShareError(t('runs.run.notShared')),
    );
  }

  return (
    <Page title={name ? t('runs.run.titled', { name }) : t('runs.run.title')}>
      <Loaded state={state}>
        {(data) => (
          <>
            <RunScreen
              {...data}
              {...{ go, mayDrive, shareError }}
              onTask={setTask}
              onShare={() => share(runText(data.sheet, data.products))}
            />
            {Task && <Task {...data} onClose={close} />}
            {typeof task === 'object' && <StopDialog {...data} stop={task} onClose={close} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
