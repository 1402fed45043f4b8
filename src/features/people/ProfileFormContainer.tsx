import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormPills, FormPin, FormText, FormToggle } from '../../components/fields/FormFields';
import { FormPage } from '../../components/FormPage';
import { LANGUAGE_OPTIONS } from '../../components/LanguagePills';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { NotFound } from '../../components/States';
import { announce } from '../../components/Toasts';
import { useDeviceSettings } from '../../context/deviceSettings';
import { useLanguage } from '../../context/language';
import { useGo } from '../../context/navigation';
import { showRecoveryCode, useProfile, useStation } from '../../context/session';
import { useCommand } from '../../context/useCommand';
import { ROLES, type Role } from '../../domain/records';
import { t } from '../../i18n';
import { saveProfile } from '../../services/people/profiles';
import type { ProfileCard } from '../../services/station/station';
import { DriverPhones } from '../phone';

function ProfileForm({ profile, role }: { profile: ProfileCard | undefined; role: Role }): ReactElement {
  const go = useGo();
  const save = useCommand(saveProfile);
  const showing = useLanguage();
  const firstChosen = useDeviceSettings((settings) => settings.language);
  const defaultValues = {
    name: '',
    role,
    active: true,
    hasPin: false,
    ...profile,
    language: profile ? (profile.language ?? firstChosen) : showing,
    pin: '',
    lockOwner: false,
    ownerPin: '',
  };
  const form = useForm({ mode: 'all', defaultValues });
  const { control } = form;
  const [chosenRole, hasPin, lockOwner] = useWatch({ control, name: ['role', 'hasPin', 'lockOwner'] });
  const ownerHasPin = useProfile()?.hasPin;
  const offerOwnerPin = !profile && chosenRole !== 'owner' && !ownerHasPin;
  // A new owner's PIN is set afresh, so that they get a recovery code.
  const mayKeepPin = profile?.hasPin === true && (chosenRole !== 'owner' || profile.role === 'owner');

  const onSave = (values: typeof defaultValues): void => {
    const { name, role: savedRole, active, language } = values;
    const entry = { id: profile?.id, name, role: savedRole, active, language };
    const ownerPin = offerOwnerPin && values.lockOwner ? values.ownerPin : undefined;
    save.run({ ...entry, ownerPin, pin: values.hasPin ? values.pin || undefined : null }, (saved) => {
      showRecoveryCode(saved);
      announce(t('common.saved'));
      go.back();
    });
  };

  return (
    <FormPage
      title={t(profile ? 'station.settings.profile.edit' : 'station.settings.profile.add')}
      form={form}
      command={save}
      onSave={onSave}
      testID="profile-save"
    >
      <FormText
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        autoFocus={!profile}
        testID="profile-name"
      />
      <FormPills
        control={control}
        name="role"
        label={t('station.settings.profile.role')}
        options={ROLES.map((value) => ({ value, label: t(`common.role.${value}`), testID: `role-${value}` }))}
      />
      <Notice tone="quiet" text={t(`station.settings.profile.can.${chosenRole}`)} />
      <FormPills control={control} name="language" label={t('common.language')} options={LANGUAGE_OPTIONS} />
      <FormToggle
        control={control}
        name="hasPin"
        label={t('station.settings.profile.askPin')}
        testID="profile-has-pin"
      />
      {hasPin && (
        <FormPin
          key={String(mayKeepPin)}
          control={control}
          name="pin"
          label={t('people.newPin')}
          optional={mayKeepPin}
          hint={mayKeepPin ? t('station.settings.profile.keepPin') : undefined}
        />
      )}
      {offerOwnerPin && (
        <FormToggle
          control={control}
          name="lockOwner"
          label={t('station.settings.profile.offerOwnerPin')}
          hint={t('station.settings.profile.offerOwnerPinHint')}
          testID="owner-pin-offer"
        />
      )}
      {offerOwnerPin && lockOwner && (
        <FormPin
          control={control}
          name="ownerPin"
          label={t('station.settings.profile.ownerPin')}
          testID="owner-pin"
        />
      )}
      {profile && (
        <FormToggle
          control={control}
          name="active"
          label={t('station.settings.profile.active')}
          hint={t('station.settings.profile.activeHint')}
        />
      )}
      {profile && <DriverPhones profile={profile} />}
    </FormPage>
  );
}

export function ProfileFormContainer({ id, role }: { id?: number; role?: Role }): ReactElement {
  const profile = useStation().profiles.find((each) => each.id === id);
  if (id !== undefined && !profile) {
    return (
      <Page title={t('station.settings.profile.edit')}>
        <NotFound />
      </Page>
    );
  }
  return <ProfileForm profile={profile} role={ROLES.find((each) => each === role) ?? 'staff'} />;
}
