import { expect, it } from '@jest/globals';

import { t } from '../../src/i18n';

it('chooses singular and plural without Intl.PluralRules, which Hermes lacks', () => {
  expect('PluralRules' in Intl).toBe(false);
  const forms = { defaultValue_one: '{{count}} stop', defaultValue_other: '{{count}} stops' };
  const texts = [0, 1, 2].map((count) => t('stops' as never, { count, ...forms }));
  expect(texts).toEqual(['0 stops', '1 stop', '2 stops']);
});
