import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormPeso, FormPicker, FormText } from '../../../components/fields/FormFields';
import { LeaveGuard } from '../../../components/FormPage';
import { Inline, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import type { CommandState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useWindowSize } from '../../../design/windowSize';
import { pesos } from '../../../domain/pesos';
import { reckon, type HandIn } from '../../../domain/runs/remittance';
import type { RunSheet } from '../../../domain/runs/runSheet';
import { typedContainers } from '../../../forms/containers/typedContainers';
import {
  handInDraft,
  isUnsaved,
  readCountBack,
  readHandIn,
  type HandInDraft,
} from '../../../forms/runs/handInDraft';
import { t } from '../../../i18n';
import { categoryOptions } from '../../../i18n/categoryText';
import { containersText, timeText } from '../../../i18n/format';
import { ContainerCounts } from '../../containers';
import { AlreadyReceived, Difference, OwedToDriver } from './CashFacts';
import { ContainerFacts, MissingNotice } from './ContainerFacts';
import { RemitPage } from './RemitPage';

interface RemitScreenProps {
  sheet: RunSheet;
  categories: readonly string[];
  /** The owner's save locks the run. A driver's waits for the owner. */
  confirms: boolean;
  /** Staff and the owner take the cash into the drawer by saving. */
  receives: boolean;
  command: CommandState;
  onSave: (entry: HandIn) => void;
  onCallOwner: (entry: HandIn) => void;
  onOpenStops: () => void;
}

function RunNotice({ sheet, onOpenStops }: RemitScreenProps): ReactElement | null {
  const { run, progress } = sheet;
  if (progress.total === 0) return <Notice tone="accent" text={t('runs.drive.noStops')} />;
  if (run.status !== 'done') {
    return (
      <Notice tone="accent" text={t('runs.remit.pending', { count: progress.pending })}>
        <Button label={t('runs.remit.toStops')} kind="plain" tone="accent" onPress={onOpenStops} />
      </Notice>
    );
  }
  const { handIn, outdatedHandIn: old } = run;
  return (
    <>
      {handIn && (
        <Notice
          tone="accent"
          text={t('runs.remit.waiting', { time: timeText(handIn.at) })}
          testID="remit-waiting"
        />
      )}
      {old && (
        <Notice
          tone="accent"
          text={t('runs.remit.outdated', { amount: pesos(old.cashCentavos), time: timeText(old.at) })}
          testID="remit-outdated"
        />
      )}
      <AlreadyReceived run={run} enteredCentavos={handIn?.cashCentavos} tone="quiet" />
    </>
  );
}

export function RemitScreen(props: RemitScreenProps): ReactElement {
  const { sheet, confirms, command } = props;
  const { run, progress } = sheet;
  const { wide } = useWindowSize();
  const { control, formState, setValue } = useForm<HandInDraft>({
    mode: 'all',
    defaultValues: handInDraft(run),
  });
  const form = useWatch({ control }) as HandInDraft;
  const entry = readHandIn(sheet, form);
  const { onBoard, empties } = sheet.containers;
  const [full, empty] = [readCountBack(form.broughtBack, onBoard), readCountBack(form.emptiesBack, empties)];
  const allThere = (): void => {
    setValue('broughtBack', typedContainers(onBoard));
    setValue('emptiesBack', typedContainers(empties));
  };
  const count = (name: 'broughtBack' | 'emptiesBack', wrong: boolean, testID: string): ReactElement => (
    <ContainerCounts
      label={t(`runs.remit.containers.${name}`)}
      value={form[name]}
      verdict={{ error: wrong ? t('runs.remit.containers.countBoth') : undefined }}
      onChange={(typed) => setValue(name, typed)}
      testID={testID}
    />
  );
  const unsaved = isUnsaved(sheet, form);
  const categories = [...new Set([...props.categories, form.spentCategory])];

  const toReceive = props.receives && (run.receivedCashCentavos ?? 0) !== entry?.cashCentavos;
  const waits = !confirms && run.handIn !== undefined && !unsaved && !toReceive;
  const driversStep = toReceive
    ? 'runs.remit.receive'
    : run.handIn
      ? 'runs.remit.saveChanges'
      : 'runs.remit.handIn';
  const reckoning = entry && reckon(progress.cashCentavos, entry);
  const difference = (
    <Stack gap="none">
      <Difference centavos={reckoning?.diffCentavos} />
      <OwedToDriver centavos={reckoning?.owedToDriverCentavos} />
    </Stack>
  );
  const action = (
    <Button
      label={t(confirms ? 'runs.remit.confirm' : waits ? 'runs.remit.ownerConfirms' : driversStep)}
      icon={confirms || waits ? 'lock' : 'check'}
      kind="solid"
      disabled={!entry || !formState.isValid || run.status !== 'done'}
      busy={command.busy}
      onPress={() => entry && (waits ? props.onCallOwner : props.onSave)(entry)}
      testID={waits ? 'remit-owner' : 'remit-confirm'}
    />
  );
  const footer = (
    <>
      <Notice text={command.error} testID="form-error" />
      {wide ? (
        <Inline gap="xl">
          <Stack fill>{difference}</Stack>
          <Stack fill>{action}</Stack>
        </Inline>
      ) : (
        <>
          {difference}
          {action}
        </>
      )}
    </>
  );

  return (
    <RemitPage sheet={sheet} notice={<RunNotice {...props} />} footer={footer}>
      <Card>
        <FormPeso control={control} name="cash" label={t('runs.remit.cash')} testID="remit-received" />
        <FormPeso
          control={control}
          name="spent"
          label={t('runs.remit.spent')}
          optional
          hint={t('runs.remit.spentHint')}
          testID="remit-spent"
        />
        {form.spent.trim() !== '' && (
          <FormPicker
            control={control}
            name="spentCategory"
            label={t('runs.remit.spentOn')}
            options={categoryOptions(categories)}
            testID="remit-spent-on"
          />
        )}
        <FormText control={control} name="note" label={t('common.note')} optional testID="remit-note" />
      </Card>
      <Card>
        <Inline spread>
          <Text look="heading">{t('runs.remit.containers.title')}</Text>
          <Button
            label={t('runs.remit.containers.allThere')}
            icon="check"
            onPress={allThere}
            testID="remit-all-there"
          />
        </Inline>
        <Text look="caption" tone="quiet">
          {t('runs.remit.containers.shouldBe', {
            full: containersText(onBoard),
            empty: containersText(empties),
          })}
        </Text>
        {count('broughtBack', full.wrong, 'remit-back')}
        {count('emptiesBack', empty.wrong, 'remit-empties')}
        <MissingNotice sheet={sheet} counted={{ broughtBack: full.counts, emptiesBack: empty.counts }} />
        <ContainerFacts sheet={sheet} />
      </Card>
      <LeaveGuard dirty={unsaved} busy={command.busy} />
    </RemitPage>
  );
}
