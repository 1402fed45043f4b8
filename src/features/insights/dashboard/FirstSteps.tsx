import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconSquare } from '../../../components/Icon';
import { Across, Stack } from '../../../components/Layout';
import { Words } from '../../../components/Text';
import type { Go } from '../../../context/navigation';
import { t } from '../../../i18n';

/** Leads a new station to its first sale. */
export function FirstSteps({ hasProducts, go }: { hasProducts: boolean; go: Go }): ReactElement {
  const step = hasProducts ? 'sale' : 'product';
  return (
    <Card accent>
      <Across wrap gap="lg">
        <IconSquare name={hasProducts ? 'shopping-cart' : 'gallon'} tone="accent" size={56} />
        <Stack gap="none" style={{ flexGrow: 4, flexBasis: 200 }}>
          <Words look="heading">{t('dashboard.start.step', { step: hasProducts ? 2 : 1 })}</Words>
          <Words tone="quiet">{t(`dashboard.start.${step}Hint`)}</Words>
        </Stack>
        <Button
          label={t(`dashboard.start.${step}`)}
          kind="solid"
          tone="accent"
          fill
          onPress={() => (hasProducts ? go.to('QuickOrder') : go.to('NewProduct'))}
        />
      </Across>
    </Card>
  );
}
