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
import { reckon, type HandIn } from '../../../domain/runs/remittance';
import type { RunSheet } from '../../../domain/runs/runSheet';
import { readContainers } from '../../../forms/containers/typedContainers';
import {
  countedBack,
  handInDraft,
  isUnsaved,
  readHandIn,
  type HandInDraft,
} from '../../../forms/runs/handInDraft';
import { t } from '../../../i18n';
import { containersText, timeText } from '../../../i18n/format';
import { ContainerCounts } from '../../containers';
import { Difference } from './CashFacts';
import { ContainerFacts, MissingNotice } from './ContainerFacts';
import { RemitPage } from './RemitPage';

interface RemitScreenProps {
  sheet: RunSheet;
  categories: readonly string[];
  /** The owner's save locks the run. A driver's waits for the owner. */
  confirms: boolean;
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
  const waiting = run.handIn && t('runs.remit.waiting', { time: timeText(run.handIn.at) });
  return <Notice tone="accent" text={waiting} testID="remit-waiting" />;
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
  const typedBack = countedBack(sheet, form);
  const broughtBack = readContainers(typedBack);
  const unsaved = isUnsaved(sheet, form);
  const categories = [...new Set([...props.categories, form.spentCategory])];

  const waits = !confirms && run.handIn !== undefined && !unsaved;
  const driversStep = run.handIn ? 'runs.remit.saveChanges' : 'runs.remit.handIn';
  const difference = <Difference centavos={entry && reckon(progress.cashCentavos, entry).diffCentavos} />;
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
          {/* The counts are below the fold on a phone, and must not be saved unseen. */}
          {broughtBack && (
            <Text look="caption" tone="quiet">
              {t('runs.remit.containers.backLine', { containers: containersText(broughtBack) })}
            </Text>
          )}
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
            options={categories.map((value) => ({ value, label: value }))}
            testID="remit-spent-on"
          />
        )}
        <FormText control={control} name="note" label={t('common.note')} optional testID="remit-note" />
      </Card>
      <Card>
        <ContainerCounts
          label={t('runs.remit.containers.broughtBack')}
          value={typedBack}
          onChange={(typed) => setValue('broughtBack', typed)}
          testID="remit-back"
        />
        <MissingNotice sheet={sheet} broughtBack={broughtBack} />
        <ContainerFacts sheet={sheet} />
      </Card>
      <LeaveGuard dirty={unsaved} busy={command.busy} />
    </RemitPage>
  );
}
