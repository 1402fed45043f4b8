import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { PickerField } from '../../../components/fields/PickerField';
import { Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Peso } from '../../../components/Peso';
import { Fact } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { space } from '../../../design/tokens';
import { COLUMN_ROLES, type ColumnRole } from '../../../domain/customers/import/headings';
import { hasNames, withRole, type Column } from '../../../domain/customers/import/layout';
import type { ImportTotals, PlannedRow } from '../../../domain/customers/import/plan';
import type { Sheet } from '../../../domain/customers/import/sheet';
import { startDraft, type ImportDraft } from '../../../forms/customers/importDraft';
import { t } from '../../../i18n';
import { containersText, numberText } from '../../../i18n/format';

const SHOWN_LENGTH = 40;

export interface DraftProps {
  sheets: Sheet[];
  draft: ImportDraft;
  onDraft: (draft: ImportDraft) => void;
}

function columnName({ heading, index }: Column): string {
  return heading.slice(0, SHOWN_LENGTH) || t('customers.import.column', { number: index + 1 });
}

function ColumnChoices({ draft, onDraft }: DraftProps): ReactElement {
  const options = (['none', ...COLUMN_ROLES] as const).map((value) => ({
    value,
    label: t(`customers.import.role.${value}`),
  }));
  return (
    <>
      <Divider />
      <Text look="heading" role="heading" aria-level={2}>
        {t('customers.import.columns')}
      </Text>
      {draft.layout.columns.map((column) => (
        <PickerField<ColumnRole | 'none'>
          key={column.index}
          label={columnName(column)}
          hint={t('customers.import.example', { text: column.example.slice(0, SHOWN_LENGTH) })}
          options={options}
          value={column.role ?? 'none'}
          onChange={(role) =>
            onDraft({
              ...draft,
              layout: withRole(draft.layout, column.index, role === 'none' ? undefined : role),
            })
          }
          testID="import-column"
        />
      ))}
    </>
  );
}

interface PreviewSummaryProps extends DraftProps {
  rows: PlannedRow[];
  totals: ImportTotals;
  /** Has a column of its own, so the choices need not be folded away. */
  roomy: boolean;
}

/** The counts and totals of a preview, and the guesses that the owner can change. */
export function PreviewSummary({ rows, totals, roomy, ...props }: PreviewSummaryProps): ReactElement {
  const { sheets, draft, onDraft } = props;
  const { sheet, layout } = draft;
  const [unfolded, setUnfolded] = useState(layout.headerIndex < 0 || !hasNames(layout));
  const known = rows.filter(({ fate }) => fate === 'known').length;
  const problems = rows.filter(({ fate }) => fate === 'problem' || fate === 'repeated').length;
  const notRead = layout.columns.filter(({ role }) => !role).map(columnName);
  const choices =
    roomy || unfolded ? (
      <ColumnChoices {...props} />
    ) : (
      <Button
        label={t('customers.import.changeColumns')}
        onPress={() => setUnfolded(true)}
        testID="import-columns"
      />
    );
  return (
    <Stack style={{ padding: space.lg }}>
      {sheets.length > 1 && (
        <PickerField
          label={t('customers.import.tab')}
          hint={t('customers.import.tabHint')}
          options={sheets.map((value) => ({ value, label: value.name ?? '' }))}
          value={sheet}
          onChange={(next) => onDraft(startDraft(next))}
          testID="import-tab"
        />
      )}
      <Fact label={t('customers.import.toAdd')}>
        <Text look="figure" testID="import-count">
          {numberText(totals.customers)}
        </Text>
      </Fact>
      <Fact label={t('customers.import.owed')}>
        <Peso centavos={totals.owedCentavos} look="strong" testID="import-owed" />
      </Fact>
      <Fact label={t('customers.import.held')}>{containersText(totals.held)}</Fact>
      {known > 0 && <Fact label={t('customers.import.known')}>{numberText(known)}</Fact>}
      {problems > 0 && <Fact label={t('customers.import.problems')}>{numberText(problems)}</Fact>}
      <Notice tone="accent" text={problems > 0 ? t('customers.import.problemsHint') : undefined} />
      <Notice
        tone="quiet"
        text={notRead.length > 0 ? t('customers.import.notRead', { columns: notRead.join(', ') }) : undefined}
      />
      {sheet.kind !== 'contacts' && choices}
    </Stack>
  );
}
