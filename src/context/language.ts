import { useTranslation } from 'react-i18next';

import type { Language } from '../domain/records';
import { i18n } from '../i18n';

/** The language that is showing. A component that its parent does not redraw calls this to follow a change. */
export function useLanguage(): Language {
  return useTranslation(undefined, { i18n }).i18n.language as Language;
}
