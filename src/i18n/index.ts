import { createInstance } from 'i18next';

import { pesos } from '../domain/pesos';
import { Refusal, type RefusalDetails, type RefusalName } from '../domain/refusal';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React shows strings as text, and users' text is never read as a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** Every word that the user reads. A wrong key or a missing value fails the type check. */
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
