import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ConfirmDialog } from '../../../components/Dialog';
import { byRule, type Check } from '../../../components/fields/checks';
import { FormNumber, FormText } from '../../../components/fields/FormFields';
import type { TextFieldProps } from '../../../components/fields/TextField';
import { useCommand } from '../../../context/useCommand';
import { space } from '../../../design/tokens';
import { checkGcash, checkWording } from '../../../domain/customers/account/reminder';
import { readMeasure } from '../../../domain/quantity';
import type { Settings } from '../../../domain/station/settings';
import { t } from '../../../i18n';
import { saveSettings } from '../../../services/station/settings';

export type Setting = 'name' | 'reorder' | 'category' | 'gcash' | 'reminder';

interface Editor {
  label: () => string;
  start: (settings: Settings) => string;
  change: (text: string, settings: Settings) => Partial<Settings>;
  field?: () => Pick<TextFieldProps, 'hint' | 'multiline' | 'style'> & { check: Check };
}

const PARAGRAPH = { minHeight: 120, paddingVertical: space.md, textAlignVertical: 'top' } as const;

const EDITORS: Record<Setting, Editor> = {
  name: { label: () => t('station.setup.name'), start: ({ name }) => name, change: (name) => ({ name }) },
  reorder: {
    label: () => t('station.settings.reorder'),
    start: ({ defaultReorderLevel }) => String(defaultReorderLevel),
    change: (text) => ({ defaultReorderLevel: readMeasure(text) ?? NaN }),
  },
  category: {
    label: () => t('station.settings.category'),
    start: () => '',
    change: (text, { expenseCategories }) => ({ expenseCategories: [...expenseCategories, text] }),
  },
  gcash: {
    label: () => t('station.settings.gcash'),
    start: ({ gcash = '' }) => gcash,
    change: (gcash) => ({ gcash }),
    field: () => ({ hint: t('station.settings.gcashHint'), check: byRule(checkGcash) }),
  },
  reminder: {
    label: () => t('station.settings.reminder'),
    start: ({ reminderWording }) => reminderWording ?? t('customers.account.reminder.wording'),
    // The app's own wording is not stored, so that it follows the language.
    change: (text) => ({ reminderWording: text === t('customers.account.reminder.wording') ? '' : text }),
    field: () => ({
      hint: t('station.settings.reminderHint'),
      check: byRule(checkWording),
      multiline: true,
      style: PARAGRAPH,
    }),
  },
};

interface SettingDialogProps {
  setting: Setting;
  settings: Settings;
  onClose: () => void;
}

export function SettingDialog({ setting, settings, onClose }: SettingDialogProps): ReactElement {
  const { start, change } = EDITORS[setting];
  const label = EDITORS[setting].label();
  const { control, formState, getValues } = useForm({
    mode: 'all',
    defaultValues: { text: start(settings) },
  });
  const save = useCommand(saveSettings);
  const field = {
    control,
    name: 'text',
    label,
    bare: true,
    autoFocus: true,
    testID: 'setting-value',
    ...EDITORS[setting].field?.(),
  } as const;
  return (
    <ConfirmDialog
      title={label}
      action={t('common.save')}
      disabled={!formState.isValid}
      command={save}
      onAction={() => save.run(change(getValues('text'), settings), onClose)}
      onClose={onClose}
    >
      {setting === 'reorder' ? <FormNumber {...field} decimals /> : <FormText {...field} />}
    </ConfirmDialog>
  );
}
