import type { Book } from '../../book';
import { checkPastDay, type Day } from '../../days';
import { checkAmount } from '../../pesos';
import { demand } from '../../refusal';
import { startIsFixed, termsAreInUse, type PayAccount, type PayTerms, type Rates } from './account';

export interface TermsForm {
  driverId: number;
  rates: Rates;
  /** Left out, new terms start today, so that runs paid outside the app are not paid again. */
  startDay?: Day;
}

/** New rates count for every run that is not paid yet. */
export function saveTerms(book: Book, account: PayAccount, form: TermsForm): PayTerms {
  const { terms, driverId } = account;
  const rates = {
    gallonCentavos: checkAmount(form.rates.gallonCentavos),
    slimCentavos: checkAmount(form.rates.slimCentavos),
    dayCentavos: checkAmount(form.rates.dayCentavos),
  };
  const kept = terms && (form.startDay ?? terms.startDay) === terms.startDay;
  demand(kept || !startIsFixed(account), 'payStartFixed');
  const fields = {
    driverId,
    rates,
    startDay: kept ? terms.startDay : checkPastDay(form.startDay, book.today),
  };
  return terms ? book.put('payTerms', { ...fields, id: terms.id }) : book.add('payTerms', fields);
}

export function removeTerms(book: Book, account: PayAccount): void {
  demand(!termsAreInUse(account), 'payRatesInUse');
  if (account.terms) book.remove('payTerms', account.terms.id);
}
