import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { Inline, Stack } from '../../../components/Layout';
import { List } from '../../../components/List';
import { Notice } from '../../../components/Notice';
import { Page, Scroll } from '../../../components/Page';
import { Empty, type CommandState } from '../../../components/States';
import { useWindowSize } from '../../../design/windowSize';
import { hasNames } from '../../../domain/customers/import/layout';
import { totalsOf, type PlannedRow } from '../../../domain/customers/import/plan';
import type { Person } from '../../../domain/customers/import/rows';
import { toggled } from '../../../forms/customers/importDraft';
import { t } from '../../../i18n';
import { PreviewRow } from './PreviewRow';
import { PreviewSummary, type DraftProps } from './PreviewSummary';

interface PreviewScreenProps extends DraftProps {
  rows: PlannedRow[];
  command: CommandState;
  onConfirm: (people: Person[]) => void;
  onCancel: () => void;
}

export function PreviewScreen({
  rows,
  command,
  onConfirm,
  onCancel,
  ...props
}: PreviewScreenProps): ReactElement {
  const { draft, onDraft } = props;
  const { wide } = useWindowSize();
  const fresh = rows.filter(({ fate }) => fate === 'new');
  const people = fresh.flatMap(({ number, person }) => (draft.unticked.has(number) ? [] : person));
  const allTicked = people.length === fresh.length;
  const summary = <PreviewSummary {...props} rows={rows} totals={totalsOf(people)} roomy={wide} />;
  const header = (
    <>
      {!wide && summary}
      {fresh.length > 1 && (
        <Button
          label={t(allTicked ? 'customers.import.untickAll' : 'customers.import.tickAll')}
          kind="plain"
          onPress={() =>
            onDraft({ ...draft, unticked: new Set(allTicked ? fresh.map(({ number }) => number) : []) })
          }
          testID="import-tick-all"
        />
      )}
      {(!wide || fresh.length > 1) && <Divider />}
    </>
  );
  const footer = (
    <>
      <Notice text={command.error} />
      <Inline wrap>
        <Button label={t('common.cancel')} tone="quiet" onPress={onCancel} testID="import-cancel" />
        <Button
          label={t('customers.import.confirm', { count: people.length })}
          kind="solid"
          fill
          disabled={people.length === 0}
          busy={command.busy}
          onPress={() => onConfirm(people)}
          testID="import-confirm"
        />
      </Inline>
    </>
  );
  return (
    <Page title={t('customers.import.title')} fixed footer={footer}>
      <Stack fill gap="xl" style={styles.across} testID="import-preview">
        {wide && (
          <Card flush style={styles.summary}>
            <Scroll>{summary}</Scroll>
          </Card>
        )}
        <List
          state={{ data: rows, error: undefined, retry: onCancel }}
          keyOf={(row) => row.number}
          header={header}
          renderRow={(row) => (
            <PreviewRow
              row={row}
              sheet={draft.sheet}
              ticked={!draft.unticked.has(row.number)}
              onToggle={() => onDraft(toggled(draft, row.number))}
            />
          )}
          empty={
            <Empty
              icon="users"
              title={t(hasNames(draft.layout) ? 'customers.import.nobody' : 'customers.import.noNames')}
            />
          }
        />
      </Stack>
    </Page>
  );
}

const styles = StyleSheet.create({ across: { flexDirection: 'row' }, summary: { width: '42%' } });
