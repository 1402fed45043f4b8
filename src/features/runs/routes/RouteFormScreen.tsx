import { useMemo, useState, type ReactElement } from 'react';
import { useController, useFormState, type UseFormReturn } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { byRule } from '../../../components/fields/checks';
import { Field } from '../../../components/fields/Field';
import { FormPicker, FormText } from '../../../components/fields/FormFields';
import { SearchField } from '../../../components/fields/TextField';
import { Inline, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Chip, type Option } from '../../../components/Pills';
import { ReorderList } from '../../../components/reorder/ReorderList';
import { Empty, type CommandState } from '../../../components/States';
import { TwoPanes } from '../../../components/TwoPanes';
import { space } from '../../../design/tokens';
import { checkRouteCustomers, WEEKDAYS } from '../../../domain/runs/routes';
import { moved, ticked } from '../../../domain/sorting';
import { searchTerms } from '../../../domain/text';
import { t } from '../../../i18n';
import { joined } from '../../../i18n/format';
import type { RouteCustomer } from '../../../services/runs/routes';
import { areaGroups, Checklist } from '../planning/Checklist';

export const NO_DRIVER = -1;

export interface RouteValues {
  name: string;
  weekdays: number[];
  driverId: number;
  customerIds: number[];
}

interface RouteFormScreenProps {
  title: string;
  form: UseFormReturn<RouteValues>;
  customers: readonly RouteCustomer[];
  drivers: readonly Option<number>[];
  command: CommandState;
  onSave: () => void;
  onDelete?: () => void;
}

export function RouteFormScreen({
  title,
  form: { control },
  customers,
  drivers,
  command,
  onSave,
  onDelete,
}: RouteFormScreenProps): ReactElement {
  const [text, setText] = useState('');
  const { isValid, errors } = useFormState({ control });
  const weekdays = useController({ control, name: 'weekdays' }).field;
  const members = useController({
    control,
    name: 'customerIds',
    rules: { validate: (ids) => byRule(() => checkRouteCustomers(ids))('') },
  }).field;
  const byId = useMemo(() => new Map(customers.map((customer) => [customer.id, customer])), [customers]);
  const groups = useMemo(() => {
    const terms = searchTerms(text);
    const found = customers.filter(({ search }) => terms.every((term) => search.includes(term)));
    return areaGroups(found, ({ area }) => area ?? undefined);
  }, [customers, text]);
  const onRoute = new Set(members.value);

  const fields = (
    <Stack style={{ padding: space.lg }}>
      <FormText
        control={control}
        name="name"
        label={t('runs.routes.name')}
        autoCapitalize="words"
        testID="route-name"
      />
      <Field label={t('runs.routes.weekdays')}>
        <Inline wrap gap="xs">
          {WEEKDAYS.map((day) => {
            const on = weekdays.value.includes(day);
            return (
              <Chip
                key={day}
                label={t(`runs.routes.weekday.${day}`)}
                on={on}
                onPress={() => weekdays.onChange(ticked(weekdays.value, [day], !on).sort())}
              />
            );
          })}
        </Inline>
      </Field>
      <FormPicker
        control={control}
        name="driverId"
        label={t('runs.routes.driver')}
        options={[{ value: NO_DRIVER, label: t('runs.routes.anyDriver') }, ...drivers]}
        testID="route-driver"
      />
      <SearchField
        label={t('common.picker.search')}
        hint={t('runs.routes.pickHint')}
        value={text}
        onChange={setText}
      />
    </Stack>
  );
  const choosing = (
    <Checklist
      header={fields}
      groups={groups}
      folded={text.trim() === ''}
      isTicked={({ id }) => onRoute.has(id)}
      onTick={(chosen, on) =>
        members.onChange(
          ticked(
            members.value,
            chosen.map(({ id }) => id),
            on,
          ),
        )
      }
      describe={({ name, addressNote }) => ({ title: name, detail: addressNote ?? undefined })}
      empty={
        <Empty
          icon="users"
          title={t(text ? 'common.picker.noMatch' : 'common.picker.empty')}
          hint={t('runs.routes.noMatchHint')}
        />
      }
    />
  );
  const ordering = (
    <ReorderList
      items={members.value
        .flatMap((id) => byId.get(id) ?? [])
        .map(({ id, name, area, addressNote }) => ({ id, title: name, detail: joined(area, addressNote) }))}
      onMove={(from, to) => members.onChange(moved(members.value, from, to))}
      empty={<Empty icon="map" title={t('runs.routes.noneYet')} hint={t('runs.routes.noneYetHint')} />}
    />
  );
  const footer = (
    <>
      <Notice text={command.error ?? errors.customerIds?.message} testID="form-error" />
      <Inline wrap>
        {onDelete && (
          <Button
            label={t('common.delete')}
            icon="trash-2"
            tone="danger"
            onPress={onDelete}
            testID="route-delete"
          />
        )}
        <Button
          label={t('common.save')}
          kind="solid"
          fill
          disabled={!isValid}
          busy={command.busy}
          onPress={onSave}
          testID="route-save"
        />
      </Inline>
    </>
  );
  return (
    <Page title={title} fixed footer={footer}>
      <TwoPanes
        label={t('runs.order.panes')}
        panes={[
          { label: t('runs.order.choose'), content: choosing },
          { label: t('runs.order.tab', { number: members.value.length }), content: ordering },
        ]}
      />
    </Page>
  );
}
