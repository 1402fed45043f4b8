import { createInstance, type BackendModule } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { pesos } from '../domain/pesos';
import { Refusal, type RefusalDetails, type RefusalName } from '../domain/refusal';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Filipino is loaded when someone first chooses it. */
const laterLanguages: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (_language, _namespace, done) =>
    void import('./fil').then(
      ({ fil }) => done(null, fil),
      (error: Error) => done(error, false),
    ),
};

export const i18n = createInstance().use(laterLanguages).use(initReactI18next);
void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  partialBundledLanguages: true,
  react: { useSuspense: false },
  initAsync: false,
  // The default, but saying so spares every call a test of whether its key is a sentence.
  keySeparator: '.',
  // React shows strings as text, and users' text is never read as a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** Every word that the user reads, in their language, so call it while drawing. A wrong key fails the type check. */
export const t = i18n.t;

export function refusalText(reason: RefusalName, details: RefusalDetails = {}): string {
  const values = Object.entries(details).map(([name, value]) => [
    name,
    name.endsWith('Centavos') ? pesos(Number(value)) : value,
  ]);
  return t(`refusals.${reason}` as 'refusals.notFound', { replace: Object.fromEntries(values) });
}

/** The sentence for a refusal, or `otherwise` for a fault that no rule names. */
export function errorText(error: unknown, otherwise: string): string {
  return error instanceof Refusal ? refusalText(error.reason, error.details) : otherwise;
}
