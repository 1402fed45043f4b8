import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Card, Rows, Section } from '../../../components/Card';
import { Columns, Stack } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { Pills } from '../../../components/Pills';
import { Empty, Loaded, type ReadState } from '../../../components/States';
import { Text } from '../../../components/Text';
import type { RunSheet } from '../../../domain/runs/runSheet';
import { t } from '../../../i18n';
import type { PastRun } from '../../../services/runs/driverRecord';
import type { ProfileCard } from '../../../services/station/station';
import { PastRunRow } from '../PastRunRow';
import { RunProgressCard } from '../RunProgressCard';

interface MyRunsScreenProps {
  /** For the owner, who may open any driver's runs. */
  picker?: { drivers: ProfileCard[]; driverId: number; onPick: (id: number) => void; onAdd: () => void };
  open: ReadState<RunSheet[]>;
  remitted: ReadState<PastRun[]>;
  onDrive: (runId: number) => void;
  onRemit: (runId: number) => void;
}

function OpenRun({
  sheet,
  first,
  confirms,
  onDrive,
  onRemit,
}: { sheet: RunSheet; first: boolean; confirms: boolean } & Pick<
  MyRunsScreenProps,
  'onDrive' | 'onRemit'
>): ReactElement {
  const { id, status, handIn } = sheet.run;
  const open = (): void => (status === 'done' ? onRemit(id) : onDrive(id));
  const handedIn = confirms ? 'confirm' : 'waiting';
  const step = status === 'done' ? (handIn ? handedIn : 'remit') : status === 'active' ? 'resume' : 'start';
  return (
    <Stack gap="sm">
      <RunProgressCard sheet={sheet} onPress={() => onDrive(id)} testID="my-run" />
      <Button
        label={t(`runs.drive.mine.${step}`)}
        kind={first ? 'solid' : 'tinted'}
        large={first}
        onPress={open}
        testID="my-run-open"
      />
    </Stack>
  );
}

export function MyRunsScreen({ picker, open, remitted, ...moves }: MyRunsScreenProps): ReactElement {
  const title = t(picker ? 'runs.drive.mine.pickerTitle' : 'common.screens.myRuns');
  if (picker?.drivers.length === 0) {
    return (
      <Page title={title}>
        <Empty icon="truck" title={t('runs.drive.mine.noDrivers')}>
          <Button label={t('runs.drive.mine.addDriver')} kind="solid" onPress={picker.onAdd} />
        </Empty>
      </Page>
    );
  }
  // A run that waits for the owner asks nothing more of its driver.
  const next = open.data?.find(({ run }) => picker || !(run.status === 'done' && run.handIn));
  return (
    <Page title={title}>
      {picker && (
        <Pills
          label={t('runs.drive.mine.driver')}
          options={picker.drivers.map(({ id, name }) => ({
            value: id,
            label: name,
            testID: 'driver-choice',
          }))}
          value={picker.driverId}
          onChange={picker.onPick}
        />
      )}
      <Columns>
        <Section title={t('runs.drive.mine.open')}>
          <Loaded state={open}>
            {(sheets) =>
              sheets.length === 0 ? (
                <Card>
                  <Empty
                    icon="truck"
                    title={t('runs.drive.mine.empty')}
                    hint={t('runs.drive.mine.emptyHint')}
                  />
                </Card>
              ) : (
                <Stack gap="xl">
                  {sheets.map((sheet) => (
                    <OpenRun
                      key={sheet.run.id}
                      sheet={sheet}
                      first={sheet === next}
                      confirms={picker !== undefined}
                      {...moves}
                    />
                  ))}
                </Stack>
              )
            }
          </Loaded>
        </Section>
        <Section title={t('runs.drive.mine.recent')}>
          <Loaded state={remitted}>
            {(details) =>
              details.length === 0 ? (
                <Text tone="quiet">{t('runs.drive.mine.noneRecent')}</Text>
              ) : (
                <Rows>
                  {details.map((detail) => (
                    <PastRunRow
                      key={detail.run.id}
                      detail={detail}
                      onPress={() => moves.onRemit(detail.run.id)}
                    />
                  ))}
                </Rows>
              )
            }
          </Loaded>
        </Section>
      </Columns>
    </Page>
  );
}
