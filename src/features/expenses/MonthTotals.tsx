import type { ReactElement } from 'react';

import { Peso } from '../../components/Peso';
import { Fact } from '../../components/Row';
import { Stack } from '../../components/Layout';
import { Words } from '../../components/Words';
import type { Figure } from '../../domain/money';
import { t } from '../../i18n';
import type { CategoryTotal } from '../../services/expenses';

export interface Spending {
  total: Figure;
  categories: CategoryTotal[];
}

export function MonthTotals({ total, categories }: Spending): ReactElement {
  return (
    <Stack>
      <Stack gap="none">
        <Words look="label" tone="quiet">
          {t('expenses.spent')}
        </Words>
        <Peso {...total} look="figure" tone="primary" testID="expenses-total" />
      </Stack>
      {categories.map(({ category, total: figure }) => (
        <Fact key={category} label={category}>
          <Peso {...figure} />
        </Fact>
      ))}
    </Stack>
  );
}
