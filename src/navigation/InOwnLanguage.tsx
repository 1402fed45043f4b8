import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';

import { Busy } from '../components/States';
import { useDeviceSettings } from '../context/deviceSettings';
import { useProfile, useStation } from '../context/session';
import { i18n } from '../i18n';

interface InOwnLanguageProps {
  /** Whose language shows while nobody is signed in. */
  launchProfileId: number | undefined;
  children: ReactNode;
}

/** Follows the profile's language. At launch it waits for the words, so that no other language flashes by. */
export function InOwnLanguage({ launchProfileId, children }: InOwnLanguageProps): ReactElement {
  const { profiles } = useStation();
  const reader = useProfile() ?? profiles.find(({ id }) => id === launchProfileId);
  const firstChosen = useDeviceSettings((settings) => settings.language);
  const wanted = reader?.language ?? firstChosen;
  const [ready, setReady] = useState(i18n.language === wanted);
  useLayoutEffect(() => void i18n.changeLanguage(wanted, () => setReady(true)), [wanted]);
  return ready ? <>{children}</> : <Busy />;
}
