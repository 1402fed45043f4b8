import type { ReactElement } from 'react';

import type { Language } from '../domain/records';
import { t } from '../i18n';
import { Pills, type Option } from './Pills';

/** Each is named in its own words, whichever is showing. */
export const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'en', label: 'English', testID: 'language-en' },
  { value: 'fil', label: 'Filipino', testID: 'language-fil' },
];

interface LanguagePillsProps {
  value: Language;
  onChange: (language: Language) => void;
}

export function LanguagePills(props: LanguagePillsProps): ReactElement {
  return <Pills label={t('common.language')} options={LANGUAGE_OPTIONS} {...props} />;
}
