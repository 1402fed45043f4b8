import { useState, type ReactElement } from 'react';

import { useToday } from '../../context/session';
import { useLive } from '../../context/useLive';
import { monthOf } from '../../domain/days';
import { t } from '../../i18n';
import { reportWords } from '../../i18n/en/reports';
import { exportReport, REPORT_TYPE, reportSize } from '../../services/reports/reports';
import { reportSummary } from '../../services/reports/summary';
import { useJob } from '../backup';
import { ReportsScreen } from './ReportsScreen';

export function ReportsContainer(): ReactElement {
  const today = useToday();
  const [range, setRange] = useState(() => monthOf(today));
  const job = useJob('report', exportReport, {
    faultText: t('reports.notMade'),
    fileOf: (path) => ({ path, mimeType: REPORT_TYPE }),
  });
  return (
    <ReportsScreen
      today={today}
      range={range}
      summary={useLive(reportSummary, range)}
      size={useLive(reportSize, range)}
      job={job}
      onRange={setRange}
      onExport={() => job.start({ range, words: reportWords })}
    />
  );
}
