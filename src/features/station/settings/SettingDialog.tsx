import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ConfirmDialog } from '../../../components/Dialog';
import { FormNumber, FormText } from '../../../components/fields/FormFields';
import { useCommand } from '../../../context/useCommand';
import { readMeasure } from '../../../domain/quantity';
import type { Settings } from '../../../domain/station/settings';
import { t } from '../../../i18n';
import { saveSettings } from '../../../services/station/settings';

export type Setting = 'name' | 'reorder' | 'category';

interface Editor {
  label: () => string;
  start: (settings: Settings) => string;
  change: (text: string, settings: Settings) => Partial<Settings>;
}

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
