import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Rows } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useProfile, useStation } from '../../context/session';
import { useGateAction } from '../../context/useCommand';
import { t } from '../../i18n';
import { joined } from '../../i18n/format';
import type { Credentials } from '../../services/people/identity';
import type { ProfileCard } from '../../services/station/station';
import { PinDialog } from './PinDialog';
import { RecoverDialog } from './RecoverDialog';
import { roleIcon } from './roleIcon';

/** The active profiles. A tap signs in, after the PIN if there is one. `askFirst` opens on that profile's PIN. */
export function ProfileChooser({ askFirst }: { askFirst?: number }): ReactElement {
  const profiles = useStation().profiles.filter((profile) => profile.active);
  const current = useProfile();
  const signIn = useGateAction((gate, credentials: Credentials) => gate.signIn(credentials));
  const [askedId, setAskedId] = useState(askFirst);
  const asked = profiles.find(({ id, hasPin }) => id === askedId && hasPin);
  const [forgot, setForgot] = useState(false);

  const choose = (profile: ProfileCard): void =>
    profile.hasPin ? setAskedId(profile.id) : signIn.run({ profileId: profile.id });
  const close = (): void => {
    setAskedId(undefined);
    setForgot(false);
    signIn.clearError();
  };

  return (
    <>
      <Rows>
        {profiles.map((profile) => (
          <Row
            key={profile.id}
            title={profile.name}
            detail={joined(t(`common.role.${profile.role}`), profile.hasPin && t('people.hasPin'))}
            icon={roleIcon(profile.role)}
            selected={profile.id === current?.id}
            onPress={() => choose(profile)}
            testID="profile-choice"
          />
        ))}
      </Rows>
      {!asked && <Notice text={signIn.error} />}
      {asked && forgot && <RecoverDialog profileId={asked.id} onClose={close} />}
      {asked && !forgot && (
        <PinDialog
          name={asked.name}
          wrongPins={asked}
          error={signIn.error}
          onPin={(pin) => signIn.run({ profileId: asked.id, pin })}
          onClose={close}
        >
          {asked.role === 'owner' ? (
            <Button label={t('people.forgot')} kind="plain" onPress={() => setForgot(true)} />
          ) : (
            <Text look="caption" tone="quiet">
              {t('people.askOwner')}
            </Text>
          )}
        </PinDialog>
      )}
    </>
  );
}
