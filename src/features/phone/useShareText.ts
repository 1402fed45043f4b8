import { useState } from 'react';

import { noteFault } from '../../context/faults';
import { t } from '../../i18n';
import { shareText } from '../../native/shareText';

/** Props for a Notice. */
interface Outcome {
  text: string | undefined;
  tone?: 'success';
}

export function useShareText(): [outcome: Outcome, share: (text: string) => void] {
  const [outcome, setOutcome] = useState<Outcome>({ text: undefined });
  const share = (text: string): void =>
    void shareText(text).then(
      (way) =>
        setOutcome({ text: way === 'clipboard' ? t('phone.code.copied') : undefined, tone: 'success' }),
      (error: unknown) => {
        noteFault('sharing a text', error);
        setOutcome({ text: t('phone.code.notShared') });
      },
    );
  return [outcome, share];
}
