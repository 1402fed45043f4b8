import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '../domain/records';
import { i18n } from '../i18n';

/** The language that is showing. A component that its parent does not redraw calls this to follow a change. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

/** Shows the app in this language. False until the words are first there, so that no other language flashes by. */
export function useShowLanguage(wanted: Language): boolean {
  const [ready, setReady] = useState(i18n.language === wanted);
  useLayoutEffect(() => void i18n.changeLanguage(wanted, () => setReady(true)), [wanted]);
  return ready;
}
