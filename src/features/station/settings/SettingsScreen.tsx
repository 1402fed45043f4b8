import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card, Rows, Section } from '../../../components/Card';
import { Columns, Inline } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Pills } from '../../../components/Pills';
import { Row } from '../../../components/Row';
import { APPEARANCES, type DeviceSettings } from '../../../context/deviceSettings';
import type { Role } from '../../../domain/records';
import type { Settings } from '../../../domain/station/settings';
import { t } from '../../../i18n';
import { joined, numberText } from '../../../i18n/format';
import type { ProfileCard } from '../../../services/station/station';
import { FaultLogButton } from '../../backup';
import { roleIcon } from '../../people';
import type { Setting } from './SettingDialog';

interface SettingsScreenProps {
  settings: Settings;
  profiles: readonly ProfileCard[];
  appearance: DeviceSettings['appearance'];
  error: string | undefined;
  onEdit: (setting: Setting) => void;
  onAppearance: (appearance: DeviceSettings['appearance']) => void;
  onAddProfile: (role: Role) => void;
  onOpenProfile: (id: number) => void;
  onRemoveCategory: (name: string) => void;
}

const LOOKS = APPEARANCES.map((value) => ({ value, label: t(`station.settings.look.${value}`) }));

function ProfileRows({
  profiles,
  onOpenProfile,
}: Pick<SettingsScreenProps, 'profiles' | 'onOpenProfile'>): ReactElement {
  return (
    <Rows>
      {profiles.map(({ id, name, role, active, hasPin }) => (
        <Row
          key={id}
          title={name}
          detail={joined(t(`common.role.${role}`), t(hasPin ? 'people.hasPin' : 'station.settings.noPin'))}
          icon={roleIcon(role)}
          onPress={() => onOpenProfile(id)}
          testID="profile-row"
        >
          {!active && <Badge label={t('station.settings.inactive')} />}
        </Row>
      ))}
    </Rows>
  );
}

export function SettingsScreen({
  settings,
  profiles,
  onEdit,
  onAddProfile,
  ...props
}: SettingsScreenProps): ReactElement {
  const drivers = profiles.filter(({ role }) => role === 'driver');
  const ownerOpen =
    profiles.length > 1 && profiles.some(({ role, active, hasPin }) => role === 'owner' && active && !hasPin);
  const add = (label: string, onPress: () => void): ReactElement => (
    <Button label={label} icon="plus" kind="plain" onPress={onPress} />
  );
  return (
    <Columns>
      <>
        <Section
          title={t('station.settings.people')}
          action={add(t('station.settings.addStaff'), () => onAddProfile('staff'))}
        >
          <ProfileRows {...props} profiles={profiles.filter(({ role }) => role !== 'driver')} />
          {ownerOpen && <Notice tone="accent" text={t('station.settings.ownerOpen')} />}
        </Section>
        <Section
          title={t('station.settings.drivers')}
          action={add(t('station.settings.addDriver'), () => onAddProfile('driver'))}
        >
          {drivers.length > 0 ? (
            <ProfileRows {...props} profiles={drivers} />
          ) : (
            <Notice tone="quiet" text={t('station.settings.noDrivers')} />
          )}
        </Section>
      </>
      <>
        <Section title={t('station.settings.station')}>
          <Rows>
            <Row
              icon="home"
              title={t('station.setup.name')}
              detail={settings.name}
              onPress={() => onEdit('name')}
            />
            <Row
              icon="package"
              title={t('station.settings.reorder')}
              detail={joined(numberText(settings.defaultReorderLevel), t('station.settings.reorderHint'))}
              onPress={() => onEdit('reorder')}
            />
          </Rows>
        </Section>
        <Section
          title={t('station.settings.categories')}
          action={add(t('common.add'), () => onEdit('category'))}
        >
          <Card>
            <Inline wrap>
              {settings.expenseCategories.map((name, _, all) => (
                <Button
                  key={name}
                  label={name}
                  spoken={t('station.settings.removeCategory', { name })}
                  icon="x"
                  tone="quiet"
                  disabled={all.length === 1}
                  onPress={() => props.onRemoveCategory(name)}
                />
              ))}
            </Inline>
            <Notice text={props.error} />
          </Card>
        </Section>
        <Section title={t('station.settings.appearance')}>
          <Pills
            label={t('station.settings.appearance')}
            options={LOOKS}
            value={props.appearance}
            onChange={props.onAppearance}
          />
        </Section>
        <FaultLogButton />
      </>
    </Columns>
  );
}
