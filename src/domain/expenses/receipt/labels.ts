/** What a row's amount is, by its words. The first that matches wins, so exceptions come first. */
const LABELS = [
  [
    'ignored',
    /AFTER (THE )?DUE|AFTER\W*(\d+[/-]|(JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC))|IF PAID (AFTER|LATE)|W(ITH|\/) ?SURCHARGE|\bLATE\b/,
  ],
  [
    'ignored',
    /OUTSTANDING|DOWN ?PAYMENT|PARTIAL|PENALTY|PREVIOUS|SAVING|SAVED|POINTS?\b|(AVAILABLE|NEW|CARD|REMAINING) BAL/,
  ],
  ['change', /\bCHANGE|\bCHG DUE|SUKLI/],
  [
    'subtotal',
    /SUB\W*T(OTA|T)?L|\bEXCL?(\b|U)|BEFORE (VAT|GST|TAX|DISC|ROUND|ADJ)|\bGROSS|NET OF|^\W*NET SALES/,
  ],
  ['payable', /(TOTAL|AMOUNT|AMT).*(ROUNDED|AFTER|(WITH|INC\w*) ROUND)|ROUND(ED|ING)? TOTAL|\bROUNDED\b/],
  ['rounding', /ROUND|\bRND|\bADJ/],
  ['discount', /\bDISC|\bLESS\b(?!.*VAT)/],
  ['payable', /(GRAND|FINAL|OVERALL|INVOICE) TOTAL|TOTAL (AMOUNT |AMT )?(DUE|PAYABLE)/],
  ['taxBase', /VAT\W?ABLE|TAXABLE|EXEMPT|ZERO.?RATED|VAT SALES?|NON.?VAT/],
  ['tax', /(GST|VAT|TAX)\b.*INCLU\w* IN|INCLUDE[SD] .*(GST|VAT|TAX)|^\W*(GST|VAT|TAX)\b(?!.*TOTAL)/],
  ['total', /(TOTAL|AMOUNT|AMT|SALES?).*(\bINC|WITH|\bW\/|\+).*(GST|VAT|TAX)|TOTAL.*(GST|VAT|TAX)\W*INC/],
  ['amount', /TOTAL\W+(?!OF|OUTPUT|INPUT|SALES|ADD)[A-Z]{3,}\W+(GST|VAT)\b/],
  ['tax', /\b(GST|VAT|TAX|TAXES)\b/],
  ['payable', /TO (BE )?PA(Y|ID)|PLEASE PAY|PAYABLE|\bDUE\b|GRAND|\bNETT?\b|BILLED/],
  ['amount', /^\W*TOTAL FEES?\b/],
  [
    'charge',
    /^(?!.*TOTAL.*(INC|WITH))(?!.*CURRENT).*\b((SERVICE|SERV|SVC|SRV|SVR|DELIVERY)\W*CH\w*G|FEES?\b|FREIGHT|SHIPPING|SURCHARGE)/,
  ],
  [
    'tendered',
    /\bCASH\b|TENDER|PAYMENT|\bPA(ID|Y)\b|RECEIVED|\b(CARD|VISA|MASTER\w*|DEBIT|CREDIT|GCASH|MAYA)\b/,
  ],
  ['subtotal', /TOTAL\W+(?!NO\b|NUM|OF\b)\w.* ITEMS?\b/],
  ['count', /(QTY|QUANTITY|ITEMS?|LIT(ER|RE)S?|VOLUME|KWH)\b/],
  ['total', /TOTAL|\bTTL\b|KABUUAN/],
  ['amount', /AMOUNT|\bAMT\b|\bSALES?\b|HALAGA/],
] as const;

export type Label = (typeof LABELS)[number][0] | 'none';

export function labelOf(row: string): Label {
  return LABELS.find(([, words]) => words.test(row))?.[0] ?? 'none';
}

/** A table of taxes has a "total" row of its own. */
export function startsTaxTable(row: string): boolean {
  return /(GST|VAT|TAX)\W*(SUMMARY|ANALYSIS|BREAKDOWN|CODE)/.test(row);
}
