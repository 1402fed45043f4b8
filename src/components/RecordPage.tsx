import { useState, type ComponentProps, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { t } from '../i18n';
import { Button } from './Button';
import { ConfirmDialog } from './Dialog';
import { FormPage } from './FormPage';
import type { CommandState } from './States';

type Props<Form extends FieldValues> = ComponentProps<typeof FormPage<Form>> & {
  deletion?: { title: string; text: string; command: CommandState; onAction: () => void };
};

/** A form for a record that can also be deleted. Deleting it leaves without asking about what was typed. */
export function RecordPage<Form extends FieldValues>({
  deletion,
  command,
  children,
  ...page
}: Props<Form>): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <FormPage {...page} command={deletion?.command.busy ? deletion.command : command}>
      {children}
      {deletion && (
        <Button label={t('common.delete')} icon="trash-2" tone="danger" onPress={() => setAsking(true)} />
      )}
      {deletion && asking && (
        <ConfirmDialog
          {...deletion}
          action={t('common.delete')}
          tone="danger"
          onClose={() => setAsking(false)}
        />
      )}
    </FormPage>
  );
}
