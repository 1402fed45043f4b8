import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { checks } from '../../components/fields/checks';
import { FormDate, FormPeso, FormText, FormToggle } from '../../components/fields/FormFields';
import { FormPage } from '../../components/FormPage';
import type { CommandState } from '../../components/States';
import { useToday } from '../../context/session';
import { NO_CONTAINERS } from '../../domain/containers/containers';
import type { CustomerForm } from '../../domain/customers/customers';
import { readPesos } from '../../domain/pesos';
import type { Customer } from '../../domain/records';
import {
  readContainers,
  typedContainers,
  type TypedContainers,
} from '../../forms/containers/typedContainers';
import { t } from '../../i18n';
import { ContainerCounts } from '../containers';

interface Values {
  name: string;
  phone: string;
  area: string;
  addressNote: string;
  paysLater: boolean;
  opening: string;
  openingDay: string;
  containers: TypedContainers;
}

function readForm({ opening, containers, ...contact }: Values): CustomerForm {
  return { ...contact, openingCentavos: readPesos(opening), openingContainers: readContainers(containers) };
}

interface CustomerFormScreenProps {
  start: Partial<Customer>;
  command: CommandState;
  onSave: (form: CustomerForm) => void;
  /** For a new customer only. */
  onSaveAndAdd?: (form: CustomerForm) => void;
}

export function CustomerFormScreen({
  start,
  command,
  onSave,
  onSaveAndAdd,
}: CustomerFormScreenProps): ReactElement {
  const { name = '', phone = '', area = '', addressNote = '', paysLater = false } = start;
  const today = useToday();
  const [unfolded, setUnfolded] = useState(paysLater);
  const isNew = start.id === undefined;
  const form = useForm<Values>({
    mode: 'all',
    defaultValues: {
      name,
      phone,
      area,
      addressNote,
      paysLater,
      opening: '',
      openingDay: today,
      containers: typedContainers(NO_CONTAINERS),
    },
  });
  const { control, formState } = form;
  const { field: containers } = useController({
    control,
    name: 'containers',
    rules: { validate: (typed) => readContainers(typed) !== undefined },
  });
  const owesFromBefore = Boolean(readPesos(useWatch({ control, name: 'opening' })));
  const another = onSaveAndAdd && (
    <Button
      label={t('customers.form.another')}
      fill
      disabled={!formState.isValid}
      busy={command.busy}
      onPress={() => void form.handleSubmit((values) => onSaveAndAdd(readForm(values)))()}
      testID="customer-save-another"
    />
  );
  return (
    <FormPage
      title={t(isNew ? 'customers.form.newTitle' : 'customers.form.editTitle')}
      form={form}
      command={command}
      onSave={(values) => onSave(readForm(values))}
      beside={another}
      testID="customer-save"
    >
      <FormText
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        autoFocus={isNew}
        testID="customer-name"
      />
      <FormText
        control={control}
        name="phone"
        label={t('customers.form.phone')}
        optional
        check={checks.name}
        inputMode="tel"
        testID="customer-phone"
      />
      <FormText
        control={control}
        name="area"
        label={t('customers.form.area')}
        hint={t('customers.form.areaHint')}
        optional
        check={checks.name}
        autoCapitalize="words"
        testID="customer-area"
      />
      <FormText
        control={control}
        name="addressNote"
        label={t('customers.form.addressNote')}
        hint={t('customers.form.addressHint')}
        optional
        testID="customer-address"
      />
      <Section title={t('customers.form.paper')}>
        <FormPeso
          control={control}
          name="opening"
          label={t('common.opening')}
          hint={t(isNew ? 'customers.form.openingHint' : 'customers.form.addsToBalance')}
          optional
          testID="customer-opening"
        />
        {owesFromBefore && (
          <FormDate
            control={control}
            name="openingDay"
            label={t('customers.form.openingDay')}
            latest={today}
            testID="customer-opening-day"
          />
        )}
        <ContainerCounts
          label={t(isNew ? 'customers.form.openingContainers' : 'customers.form.moreContainers')}
          value={containers.value}
          onChange={containers.onChange}
          testID="opening"
        />
      </Section>
      {unfolded ? (
        <FormToggle
          control={control}
          name="paysLater"
          label={t('customers.paysLater')}
          hint={t('customers.form.paysLaterHint')}
          testID="customer-pays-later"
        />
      ) : (
        <Button
          label={t('customers.form.more')}
          kind="plain"
          icon="chevron-down"
          onPress={() => setUnfolded(true)}
          testID="customer-more"
        />
      )}
    </FormPage>
  );
}
