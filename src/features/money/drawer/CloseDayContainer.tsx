import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { LeaveGuard } from '../../../components/FormPage';
import { Columns, Inline } from '../../../components/Layout';
import { LoadedPage } from '../../../components/LoadedPage';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { useGo } from '../../../context/navigation';
import { useGate, useSaveKey } from '../../../context/session';
import { useCommand } from '../../../context/useCommand';
import { useLive } from '../../../context/useLive';
import { worthOf, type Pieces } from '../../../domain/money/drawer/closing';
import { expectedInDrawer } from '../../../domain/money/drawer/lines';
import { typedPesos } from '../../../domain/pesos';
import { countOf, readDraft, type CountDraft } from '../../../forms/money/drawer/countDraft';
import { t } from '../../../i18n';
import { closeDay, drawerNow, type DrawerNow } from '../../../services/money/drawer/closing';
import { backUpAfterClosing } from '../../backup';
import { CountCard } from './CountCard';
import { BackdatedSection, DriversSection, MovesSection } from './OpenSections';
import { PiecesDialog } from './PiecesDialog';
import { Reckoning } from './Reckoning';
import { EwalletSection, OddSection } from './ReviewSections';

const BLANK: CountDraft = { float: '', counted: '', left: '', note: '' };

function CloseDay({ drawer }: { drawer: DrawerNow }): ReactElement {
  const { last, owner } = drawer;
  const [go, gate, [key], saving] = [useGo(), useGate(), useSaveKey(), useCommand(closeDay)];
  const { control, formState, handleSubmit, setValue, trigger } = useForm({
    mode: 'all',
    defaultValues: BLANK,
  });
  const [pieces, setPieces] = useState<Pieces>();
  const [countingPieces, setCountingPieces] = useState(false);
  const typed = readDraft({ ...BLANK, ...useWatch({ control }) }, last?.leftCentavos);
  const { floatCentavos = 0, countedCentavos } = typed;
  // What may be left depends on what was counted.
  useEffect(() => void trigger('left'), [countedCentavos, trigger]);

  const save = handleSubmit((draft) =>
    saving.run({ ...countOf(draft, last?.leftCentavos, pieces), key }, ({ id }) => {
      backUpAfterClosing(gate);
      go.instead('Close', { id });
    }),
  );
  const takePieces = (counted: Pieces): void => {
    setPieces(counted);
    setValue('counted', typedPesos(worthOf(counted)), { shouldDirty: true, shouldValidate: true });
    setCountingPieces(false);
  };
  const footer = (
    <>
      <Notice text={saving.error} testID="form-error" />
      <Inline wrap>
        {owner && last && <Button label={t('money.drawer.past')} onPress={() => go.to('Closes')} />}
        <Button
          label={t('money.drawer.save')}
          kind="solid"
          fill
          disabled={!formState.isValid}
          busy={saving.busy}
          onPress={() => void save()}
          testID="close-save"
        />
      </Inline>
    </>
  );
  const expectedCentavos = owner && expectedInDrawer(floatCentavos, owner.lines);
  return (
    <Page title={t('money.drawer.title')} footer={footer}>
      <Columns>
        <CountCard {...{ control, typed, last, expectedCentavos }} onPieces={() => setCountingPieces(true)} />
        <>
          {owner && <Reckoning floatCentavos={floatCentavos} lines={owner.lines} />}
          {owner && <BackdatedSection backdated={owner.backdated} />}
          <MovesSection {...drawer} />
          <DriversSection withDrivers={drawer.withDrivers} />
        </>
      </Columns>
      {owner && (
        <Columns>
          <OddSection review={owner} />
          <EwalletSection ewallet={owner.ewallet} />
        </Columns>
      )}
      {countingPieces && (
        <PiecesDialog pieces={pieces} onUse={takePieces} onClose={() => setCountingPieces(false)} />
      )}
      <LeaveGuard dirty={formState.isDirty} busy={saving.busy} />
    </Page>
  );
}

export function CloseDayContainer(): ReactElement {
  return (
    <LoadedPage title={t('money.drawer.title')} state={useLive(drawerNow)}>
      {(drawer) => <CloseDay drawer={drawer} />}
    </LoadedPage>
  );
}
