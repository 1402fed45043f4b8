import { useState, type ReactElement } from 'react';

import { Page } from '../../../components/Page';
import { Loaded } from '../../../components/States';
import { useDeviceSettings } from '../../../context/deviceSettings';
import { useGo } from '../../../context/navigation';
import { useStation } from '../../../context/session';
import { useLive } from '../../../context/useLive';
import { t } from '../../../i18n';
import { readSettings } from '../../../services/station/settings';
import { CategoriesContainer } from './CategoriesContainer';
import { SettingDialog, type Setting } from './SettingDialog';
import { SettingsScreen } from './SettingsScreen';

export function SettingsContainer(): ReactElement {
  const go = useGo();
  const { profiles } = useStation();
  const appearance = useDeviceSettings((device) => device.appearance);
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
              categories={<CategoriesContainer names={settings.expenseCategories} />}
              onEdit={setEditing}
              onAppearance={(chosen) => useDeviceSettings.setState({ appearance: chosen })}
              onAddProfile={(role) => go.to('NewProfile', { role })}
              onOpenProfile={(id) => go.to('EditProfile', { id })}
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
