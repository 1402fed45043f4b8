import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '../../../components/Card';
import { Stack } from '../../../components/Layout';
import { Peso } from '../../../components/Peso';
import { Fact } from '../../../components/Row';
import { space } from '../../../design/tokens';
import { DEBT_AGES, type AgedCentavos } from '../../../domain/customers/account/ages';
import { t } from '../../../i18n';

/** The receivables by age. An age with nothing in it is left out. */
export function AgeTotals({ totals }: { totals: AgedCentavos }): ReactElement | null {
  const ages = DEBT_AGES.filter((age) => totals[age]);
  if (ages.length === 0) return null;
  return (
    <>
      <Stack gap="xs" style={styles.totals} testID="debt-ages">
        {ages.map((age) => (
          <Fact key={age} label={t(`customers.account.age.${age}`)}>
            <Peso centavos={totals[age] ?? 0} tone={age === 'older' ? 'danger' : 'text'} />
          </Fact>
        ))}
      </Stack>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({ totals: { paddingHorizontal: space.lg, paddingVertical: space.md } });
