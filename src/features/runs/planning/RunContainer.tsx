import { useState, type ReactElement } from 'react';

import { Page } from '../../../components/Page';
import { Loaded } from '../../../components/States';
import { announce } from '../../../components/Toasts';
import { useGo } from '../../../context/navigation';
import { useLive } from '../../../context/useLive';
import { t } from '../../../i18n';
import { shareText } from '../../../native/shareText';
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
  const [task, setTask] = useState<RunTask>();
  const [shareError, setShareError] = useState<string>();
  const state = useLive(runDetail, id);
  const name = state.data?.driverName;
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
        {({ products, ...sheet }) => (
          <>
            <RunScreen
              {...{ sheet, products }}
              {...{ go, shareError }}
              onTask={setTask}
              onShare={() => share(runText(sheet, products))}
            />
            {Task && <Task {...{ sheet, products }} onClose={close} />}
            {typeof task === 'object' && <StopDialog {...{ sheet, products }} stop={task} onClose={close} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
