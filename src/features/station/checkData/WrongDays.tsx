import type { ReactElement } from 'react';

import { Rows, Section } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import type { Day } from '../../../domain/days';
import { t } from '../../../i18n';
import { fullDayText, numberText } from '../../../i18n/format';
import { LISTED_PER_CHECK, type WrongDay } from '../../../services/station/checkData';

export function WrongDays({
  days,
  onMove,
}: {
  days: readonly WrongDay[];
  onMove: (day: Day) => void;
}): ReactElement {
  return (
    <Section title={t('station.clock.wrongDays')}>
      <Text tone="quiet">{t('station.clock.wrongDaysHint')}</Text>
      <Rows>
        {days.slice(0, LISTED_PER_CHECK).map(({ day, records }) => (
          <Row
            key={day}
            title={fullDayText(day)}
            detail={t('station.clock.records', { number: numberText(records) })}
            onPress={() => onMove(day)}
            testID="check-finding"
          />
        ))}
      </Rows>
      {days.length > LISTED_PER_CHECK && (
        <Text tone="quiet">
          {t('station.checkData.more', { number: numberText(days.length - LISTED_PER_CHECK) })}
        </Text>
      )}
    </Section>
  );
}
