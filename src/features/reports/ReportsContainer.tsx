import { useState, type ReactElement } from 'react';

import { announce } from '../../components/Toasts';
import { useToday } from '../../context/session';
import { useGateAction } from '../../context/useCommand';
import { useLive } from '../../context/useLive';
import { monthOf, type DayRange } from '../../domain/days';
import { t } from '../../i18n';
import { reportWords } from '../../i18n/en/reports';
import { shareFile } from '../../native/share';
import { exportReport, REPORT_TYPE, reportSize, type ReportProgress } from '../../services/reports/reports';
import { ReportsScreen } from './ReportsScreen';

export function ReportsContainer(): ReactElement {
  const today = useToday();
  const [range, setRange] = useState(() => monthOf(today));
  const [progress, setProgress] = useState<ReportProgress>();
  const size = useLive(reportSize, range);
  const exporting = useGateAction(
    async (gate, days: DayRange) => {
      const request = { range: days, words: reportWords, onProgress: setProgress };
      const path = await gate.call(exportReport, request).finally(() => setProgress(undefined));
      await shareFile(path, REPORT_TYPE);
    },
    { faultText: t('reports.notMade') },
  );
  return (
    <ReportsScreen
      today={today}
      range={range}
      size={size}
      progress={progress}
      command={exporting}
      onRange={(days) => {
        exporting.clearError();
        setRange(days);
      }}
      onExport={() => exporting.run(range, () => announce(t('reports.made')))}
    />
  );
}
