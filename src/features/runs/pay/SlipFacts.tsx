import { Fragment, type ReactElement } from 'react';

import { Divider } from '../../../components/Card';
import { Stack } from '../../../components/Layout';
import { Peso } from '../../../components/Peso';
import { Fact } from '../../../components/Row';
import { Text } from '../../../components/Text';
import type { Slip } from '../../../domain/runs/pay/account';
import { periodText, slipLines } from './slipText';

export function SlipFacts({ slip, flagged }: { slip: Slip; flagged?: boolean }): ReactElement {
  return (
    <Stack gap="sm" testID="pay-slip">
      <Text tone="quiet">{periodText(slip)}</Text>
      {slipLines(slip).map(({ label, centavos, isCash }) => (
        <Fragment key={label}>
          {isCash && <Divider />}
          <Fact label={label}>
            {isCash ? (
              <Peso centavos={centavos} flagged={flagged} look="title" testID="pay-cash" />
            ) : (
              <Peso centavos={centavos} />
            )}
          </Fact>
        </Fragment>
      ))}
    </Stack>
  );
}
