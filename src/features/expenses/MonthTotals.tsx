import type { ReactElement } from 'react';

import { Stack } from '../../components/Layout';
import { Peso } from '../../components/Peso';
import { Fact } from '../../components/Row';
import { Text } from '../../components/Text';
import type { Figure } from '../../domain/pesos';
import { t } from '../../i18n';
import { categoryText } from '../../i18n/categoryText';
import type { CategoryTotal } from '../../services/expenses/expenses';

export interface Spending {
  total: Figure;
  categories: CategoryTotal[];
}

export function MonthTotals({ total, categories }: Spending): ReactElement {
  return (
    <Stack>
      <Stack gap="none">
        <Text look="label" tone="quiet">
          {t('expenses.spent')}
        </Text>
        <Peso {...total} look="figure" tone="primary" testID="expenses-total" />
      </Stack>
      {categories.map(({ category, total: figure }) => (
        <Fact key={category} label={categoryText(category)}>
          <Peso {...figure} />
        </Fact>
      ))}
    </Stack>
  );
}
