import type { ReactElement, ReactNode } from 'react';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Rows, Section } from '../../../components/Card';
import { Columns } from '../../../components/Layout';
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
  /** The list of expense categories. */
  categories: ReactNode;
  onEdit: (setting: Setting) => void;
  onAppearance: (appearance: DeviceSettings['appearance']) => void;
  onAddProfile: (role: Role) => void;
  onOpenProfile: (id: number) => void;
}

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
  const openOwner =
    profiles.length > 1 && profiles.find(({ role, active, hasPin }) => role === 'owner' && active && !hasPin);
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
          {openOwner && (
            <Notice tone="accent" text={t('station.settings.ownerOpen')}>
              <Button
                label={t('station.settings.setPin')}
                kind="plain"
                tone="accent"
                onPress={() => props.onOpenProfile(openOwner.id)}
              />
            </Notice>
          )}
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
            <Row
              icon="smartphone"
              title={t('station.settings.gcash')}
              detail={settings.gcash ?? t('station.settings.noGcash')}
              onPress={() => onEdit('gcash')}
              testID="setting-gcash"
            />
            <Row
              icon="message-square"
              title={t('station.settings.reminder')}
              detail={t(
                settings.reminderWording ? 'station.settings.ownWording' : 'station.settings.usualWording',
              )}
              onPress={() => onEdit('reminder')}
              testID="setting-reminder"
            />
          </Rows>
        </Section>
        <Section
          title={t('station.settings.categories')}
          action={add(t('common.add'), () => onEdit('category'))}
        >
          {props.categories}
        </Section>
        <Section title={t('station.settings.appearance')}>
          <Pills
            label={t('station.settings.appearance')}
            options={APPEARANCES.map((value) => ({ value, label: t(`station.settings.look.${value}`) }))}
            value={props.appearance}
            onChange={props.onAppearance}
          />
        </Section>
        <FaultLogButton />
      </>
    </Columns>
  );
}
