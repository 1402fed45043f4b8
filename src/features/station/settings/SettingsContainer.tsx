import { useState, type ReactElement } from 'react';

import { Page } from '../../../components/Page';
import { Loaded } from '../../../components/States';
import { useDeviceSettings } from '../../../context/deviceSettings';
import { useGo } from '../../../context/navigation';
import { useStation } from '../../../context/session';
import { useCommand } from '../../../context/useCommand';
import { useLive } from '../../../context/useLive';
import { t } from '../../../i18n';
import { readSettings, saveSettings } from '../../../services/station/settings';
import { SettingDialog, type Setting } from './SettingDialog';
import { SettingsScreen } from './SettingsScreen';

export function SettingsContainer(): ReactElement {
  const go = useGo();
  const { profiles } = useStation();
  const appearance = useDeviceSettings((device) => device.appearance);
  const remove = useCommand(saveSettings);
  const [editing, setEditing] = useState<Setting>();
  return (
    <Page title={t('common.screens.settings')}>
      <Loaded state={useLive(readSettings)}>
        {(settings) => (
          <>
            <SettingsScreen
              settings={settings}
              profiles={profiles}
              appearance={appearance}
              error={remove.error}
              onEdit={setEditing}
              onAppearance={(chosen) => useDeviceSettings.setState({ appearance: chosen })}
              onAddProfile={(role) => go.to('NewProfile', { role })}
              onOpenProfile={(id) => go.to('EditProfile', { id })}
              onRemoveCategory={(name) =>
                remove.run({ expenseCategories: settings.expenseCategories.filter((each) => each !== name) })
              }
            />
            {editing && (
              <SettingDialog setting={editing} settings={settings} onClose={() => setEditing(undefined)} />
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
