import type { DayRange } from '../../domain/days';
import { checkRange, checkReportSize, MAX_REPORT_ORDERS } from '../../domain/reports/reportRange';
import { demandFreeSpace } from '../backup/freeSpace';
import { fromSnapshot, type SnapshotWork } from '../backup/longWork';
import { between, type Watch } from '../backup/pace';
import { UNFINISHED_FOLDER } from '../backup/storedBackups';
import { closing, emptyFolder } from '../files';
import { read, task } from '../useCase';
import { readFacts } from './facts';
import { streamWorkbook } from './streamedWorkbook';
import { reportTabs } from './tabs';
import type { ReportWords } from './words';

export const REPORT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const REPORTS_FOLDER = 'reports';
const UNFINISHED = `${UNFINISHED_FOLDER}/report`;
/** A generous guess at an order's row and its sum's, packed. */
const BYTES_AN_ORDER = 150;
/** The share of the time that adding up the days takes. It only shapes the progress bar. */
const FACTS_SHARE = 0.1;

export interface ReportRequest extends Watch {
  range: DayRange;
  words: ReportWords;
}

/** How many orders a report of these days would list. It refuses a range that exporting would refuse. */
export const reportSize = read('manage', async ({ store }, range: DayRange) =>
  checkReportSize(await store.reports.countOrders(checkRange(range), MAX_REPORT_ORDERS + 1)),
);

/** Makes the spreadsheet and gives its path. It stays until the next one, as another app may read it late. */
export const exportReport = task('manage', async (context, { range, words, ...watch }: ReportRequest) => {
  const { devices, today } = context;
  const { files } = devices;
  const path = `${REPORTS_FOLDER}/report-${checkRange(range).from}-to-${range.to}.xlsx`;
  const write = async ({ store, paceOf }: SnapshotWork): Promise<void> => {
    const pace = paceOf('reading');
    const facts = await readFacts(store, range, today, between(pace, 0, FACTS_SHARE));
    await demandFreeSpace(files, facts.orders * BYTES_AN_ORDER);
    const { tabs, done } = await reportTabs(store, facts, words);
    const writing = between(pace, FACTS_SHARE, 1);
    try {
      await closing(await files.create(UNFINISHED), (file) =>
        streamWorkbook(
          tabs,
          (bytes) => file.write(bytes),
          () => writing(done()),
        ),
      );
      await emptyFolder(files, REPORTS_FOLDER);
      await files.move(UNFINISHED, path);
    } finally {
      await files.remove(UNFINISHED);
    }
  };
  await fromSnapshot(context, watch, write, { restartable: true });
  return path;
});
