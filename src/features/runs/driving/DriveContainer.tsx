import type { ReactElement } from 'react';

import { Page } from '../../../components/Page';
import { Loaded } from '../../../components/States';
import { useGo } from '../../../context/navigation';
import { useToday } from '../../../context/session';
import { useLive } from '../../../context/useLive';
import type { Product } from '../../../domain/records';
import type { RunSheet } from '../../../domain/runs/runSheet';
import { t } from '../../../i18n';
import { runDetail } from '../../../services/runs/sheets';
import { DriveQuestion } from './DriveQuestion';
import { DriveScreen } from './DriveScreen';
import { useDriving } from './useDriving';

function OnTheRoad(props: { sheet: RunSheet; products: Product[] }): ReactElement {
  const go = useGo();
  const driving = useDriving(props.sheet);
  const onRemit = (): void => go.to('Remit', { id: props.sheet.run.id });
  return (
    <>
      <DriveScreen {...props} driving={driving} today={useToday()} onRemit={onRemit} />
      <DriveQuestion {...props} driving={driving} />
      {driving.command.question}
    </>
  );
}

export function DriveContainer({ id }: { id: number }): ReactElement {
  const state = useLive(runDetail, id);
  if (state.data && !state.error) return <OnTheRoad sheet={state.data} products={state.data.products} />;
  return (
    <Page title={t('runs.drive.title')}>
      <Loaded state={state}>{() => null}</Loaded>
    </Page>
  );
}
