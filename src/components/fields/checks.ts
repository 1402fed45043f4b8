import { checkDay, checkPastDay, type Day } from '../../domain/days';
import { checkAmount, checkPositiveAmount, readPesos } from '../../domain/pesos';
import { checkCount, checkMeasure, checkQuantity, readCount, readMeasure } from '../../domain/quantity';
import { optionalText, requiredText } from '../../domain/text';
import { errorText, t } from '../../i18n';

/** Judges typed text: the sentence to show under its field, or undefined when it is good. */
export type Check = (typed: string) => string | undefined;

/** A form asks the same rule that the service will, so each input's rule is written once. */
export function byRule(rule: (typed: string) => unknown): Check {
  return (typed) => {
    try {
      rule(typed);
      return undefined;
    } catch (error) {
      return errorText(error, t('common.crashed'));
    }
  };
}

export const checks = {
  name: byRule(requiredText),
  note: byRule(optionalText),
  amount: byRule((typed) => checkAmount(readPesos(typed) ?? NaN)),
  positiveAmount: byRule((typed) => checkPositiveAmount(readPesos(typed) ?? NaN)),
  count: byRule((typed) => checkCount(readCount(typed) ?? NaN)),
  quantity: byRule((typed) => checkQuantity(readCount(typed) ?? NaN)),
  measure: byRule((typed) => checkMeasure(readMeasure(typed) ?? NaN)),
  day: byRule(checkDay),
  pastDay: (today: Day): Check => byRule((typed) => checkPastDay(typed, today)),
};

/** The same check, for a field that may be left blank. */
export function orBlank(check: Check): Check {
  return (typed) => (typed.trim() === '' ? undefined : check(typed));
}
