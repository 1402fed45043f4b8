import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconSquare } from '../../../components/Icon';
import { Inline, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import type { Go } from '../../../context/navigation';
import { t } from '../../../i18n';

/** Leads a new station to its first sale. */
export function FirstSteps({ hasProducts, go }: { hasProducts: boolean; go: Go }): ReactElement {
  const step = hasProducts ? 'sale' : 'product';
  return (
    <Card accent>
      <Inline wrap gap="lg">
        <IconSquare name={hasProducts ? 'shopping-cart' : 'gallon'} tone="accent" size={56} />
        <Stack gap="none" style={{ flexGrow: 4, flexBasis: 200 }}>
          <Text look="heading">{t('insights.dashboard.start.step', { step: hasProducts ? 2 : 1 })}</Text>
          <Text tone="quiet">{t(`insights.dashboard.start.${step}Hint`)}</Text>
        </Stack>
        <Button
          label={t(`insights.dashboard.start.${step}`)}
          kind="solid"
          tone="accent"
          fill
          onPress={() => (hasProducts ? go.to('QuickOrder') : go.to('NewProduct'))}
        />
      </Inline>
      <Inline>
        <Button
          label={t('customers.import.title')}
          icon="download"
          kind="plain"
          onPress={() => go.to('ImportCustomers')}
          testID="start-import"
        />
      </Inline>
    </Card>
  );
}
