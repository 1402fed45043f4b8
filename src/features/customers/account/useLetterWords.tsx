import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguagePills } from '../../../components/LanguagePills';
import { useDeviceSettings } from '../../../context/deviceSettings';
import { useLanguage } from '../../../context/language';
import type { Language } from '../../../domain/records';
import { i18n, type t } from '../../../i18n';

interface LetterWords {
  language: Language;
  /** Undefined while the language loads. */
  words: typeof t | undefined;
  chooser: ReactElement;
}

/** The language of what is sent to customers. It is the user's own until another is chosen, which then lasts. */
export function useLetterWords(): LetterWords {
  const own = useLanguage();
  const language = useDeviceSettings((settings) => settings.letterLanguage) ?? own;
  const { t: words, ready } = useTranslation(undefined, { i18n, lng: language });
  const choose = (letterLanguage: Language): void => void useDeviceSettings.setState({ letterLanguage });
  return {
    language,
    words: ready ? words : undefined,
    chooser: <LanguagePills value={language} onChange={choose} />,
  };
}
