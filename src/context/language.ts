import { useTranslation } from 'react-i18next';

import type { Language } from '../domain/records';
import { i18n } from '../i18n';
import { useDeviceSettings } from './deviceSettings';

const OPTIONS = { i18n };

/** The language that is showing. A component that its parent does not redraw calls this to follow a change. */
export function useLanguage(): Language {
  return useTranslation(undefined, OPTIONS).i18n.language as Language;
}

/** Where there is no profile to keep the choice: at first launch, and on a driver's phone. */
export function chooseDeviceLanguage(language: Language): void {
  useDeviceSettings.setState({ language });
}
