import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useDeviceSettings } from '../../../context/deviceSettings';
import { useLanguage } from '../../../context/language';
import { showRecoveryCode } from '../../../context/session';
import { useCommand } from '../../../context/useCommand';
import { openSample } from '../../../services/station/sample';
import { setUpStation } from '../../../services/station/station';
import { SetupScreen, type SetupValues } from './SetupScreen';

export function SetupContainer(): ReactElement {
  const form = useForm<SetupValues>({ mode: 'all', defaultValues: { name: '', pin: '' } });
  const language = useLanguage();
  const setUp = useCommand(setUpStation);
  const sample = useCommand(openSample);
  // A ticket left over from the sample must not turn up in the real station.
  useEffect(() => void useDeviceSettings.setState({ draft: undefined }), []);
  const save = form.handleSubmit(({ name, pin }) =>
    setUp.run({ name, pin: pin || undefined, language }, showRecoveryCode),
  );
  return (
    <SetupScreen
      control={form.control}
      valid={form.formState.isValid}
      busy={setUp.busy || sample.busy}
      error={setUp.error ?? sample.error}
      onSave={() => void save()}
      onSample={() => sample.run()}
    />
  );
}
