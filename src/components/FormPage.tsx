import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { t } from '../i18n';
import { Button } from './Button';
import { DiscardDialog } from './Dialog';
import { Inline } from './Layout';
import { Notice } from './Notice';
import { Page } from './Page';
import type { CommandState } from './States';

/** Asks before leaving loses what was typed. Leaving while `busy` is the save's own doing, and goes through. */
export function LeaveGuard({ dirty, busy }: { dirty: boolean; busy: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  const saving = useRef(busy);
  useEffect(() => void (saving.current = busy), [busy]);
  usePreventRemove(dirty, ({ data }) =>
    saving.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );
  if (!held) return null;
  return <DiscardDialog onDiscard={() => navigation.dispatch(held)} onKeep={() => setHeld(undefined)} />;
}

interface FormPageProps<Form extends FieldValues> {
  title: string;
  /** Made with `mode: 'all'`, so that an error shows as it is typed. */
  form: UseFormReturn<Form>;
  command: CommandState;
  onSave: (values: Form) => void;
  saveLabel?: string;
  /** Goes on Save. */
  testID?: string;
  /** For what the form's fields do not hold, such as a photo. */
  dirty?: boolean;
  disabled?: boolean;
  /** Another button beside Save. */
  beside?: ReactNode;
  children: ReactNode;
}

/** A form on a screen of its own, with Save at the foot. Save is disabled while any field is wrong. */
export function FormPage<Form extends FieldValues>(props: FormPageProps<Form>): ReactElement {
  const { form, command, saveLabel = t('common.save') } = props;
  const { isValid, isDirty } = useFormState({ control: form.control });
  const footer = (
    <>
      <Notice text={command.error} testID="form-error" />
      <Inline wrap>
        {props.beside}
        <Button
          label={saveLabel}
          kind="solid"
          fill
          disabled={!isValid || props.disabled}
          busy={command.busy}
          onPress={() => void form.handleSubmit((values) => props.onSave(values))()}
          testID={props.testID}
        />
      </Inline>
    </>
  );
  return (
    <Page title={props.title} narrow footer={footer}>
      {props.children}
      <LeaveGuard dirty={isDirty || props.dirty === true} busy={command.busy} />
    </Page>
  );
}
