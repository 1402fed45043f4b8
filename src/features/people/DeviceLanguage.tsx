import type { ReactElement } from 'react';

import { LanguagePills } from '../../components/LanguagePills';
import { useDeviceSettings } from '../../context/deviceSettings';
import { useLanguage } from '../../context/language';

/** The choice of language where there is no profile to keep it: at first launch, and on a driver's phone. */
export function DeviceLanguage(): ReactElement {
  return (
    <LanguagePills value={useLanguage()} onChange={(language) => useDeviceSettings.setState({ language })} />
  );
}
