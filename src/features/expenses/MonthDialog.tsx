import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Inline } from '../../components/Layout';
import { Text } from '../../components/Text';
import { isDay, monthOf, type Day } from '../../domain/days';
import { t } from '../../i18n';
import { dateText, monthText } from '../../i18n/format';

interface Props {
  today: Day;
  /** Any day in the month that is shown. */
  month: Day;
  onPick: (month: Day) => void;
  onClose: () => void;
}

const firstDaysOf = (year: number): Day[] =>
  Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, '0')}-01`);

/** Later months can be opened too, as they hold what was saved while the clock ran ahead. */
export function MonthDialog({ today, month, onPick, onClose }: Props): ReactElement {
  const [year, setYear] = useState(Number(month.slice(0, 4)));
  return (
    <Dialog
      title={t('expenses.chooseMonth')}
      onClose={onClose}
      footer={<Button label={t('expenses.thisMonth')} kind="plain" onPress={() => onPick(today)} />}
    >
      <Inline>
        <IconButton
          icon="chevron-left"
          label={t('expenses.earlierYear')}
          disabled={!isDay(`${year - 1}-01-01`)}
          onPress={() => setYear(year - 1)}
        />
        <Text look="heading" center fill>
          {year}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('expenses.laterYear')}
          disabled={!isDay(`${year + 1}-01-01`)}
          onPress={() => setYear(year + 1)}
        />
      </Inline>
      <Inline wrap>
        {firstDaysOf(year).map((first) => (
          <View key={first} style={styles.month}>
            <Button
              label={dateText(first, 'MMM')}
              spoken={monthText(first)}
              kind={first === monthOf(month).from ? 'solid' : 'tinted'}
              tone={first > today ? 'quiet' : 'primary'}
              onPress={() => onPick(first)}
            />
          </View>
        ))}
      </Inline>
    </Dialog>
  );
}

const styles = StyleSheet.create({ month: { flexGrow: 1, flexBasis: '30%' } });
