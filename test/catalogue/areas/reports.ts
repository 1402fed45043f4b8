import { windowEnding } from '../../../src/domain/days';
import { reportWords } from '../../../src/i18n/en/reports';
import * as reports from '../../../src/services/reports/reports';
import { reportSummary } from '../../../src/services/reports/summary';
import { example, OWNER_ONLY } from '../example';

export const REPORTS = [
  example(OWNER_ONLY, reports.reportSize, ({ today }) => windowEnding(today())),
  example(OWNER_ONLY, reportSummary, ({ today }) => windowEnding(today())),
  example(OWNER_ONLY, reports.exportReport, ({ today }) => ({
    range: windowEnding(today()),
    words: reportWords,
  })),
];
