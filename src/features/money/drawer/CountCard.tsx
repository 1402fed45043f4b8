import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { Card, Section } from '../../../components/Card';
import { byRule } from '../../../components/fields/checks';
import { FormPeso, FormText } from '../../../components/fields/FormFields';
import { checkLeft, type Count } from '../../../domain/money/drawer/closing';
import { pesos, readPesos, typedPesos } from '../../../domain/pesos';
import type { CountDraft } from '../../../forms/money/drawer/countDraft';
import { t } from '../../../i18n';
import { timeText } from '../../../i18n/format';
import type { DrawerNow } from '../../../services/money/drawer/closing';
import { Hint } from './Listed';
import { Difference } from './Reckoning';

interface CountCardProps extends Pick<DrawerNow, 'last'> {
  control: Control<CountDraft>;
  typed: Partial<Count>;
  /** Staff are not told. */
  expectedCentavos: number | undefined;
  onPieces: () => void;
}

export function CountCard({
  control,
  typed,
  last,
  expectedCentavos,
  onPieces,
}: CountCardProps): ReactElement {
  const { countedCentavos, leftCentavos } = typed;
  const taken = (countedCentavos ?? NaN) - (leftCentavos ?? NaN);
  return (
    <Section title={t('money.drawer.count')}>
      <Card>
        <Hint text={last ? t('money.drawer.since', { time: timeText(last.at) }) : t('money.drawer.first')} />
        {!last && (
          <FormPeso
            control={control}
            name="float"
            label={t('money.drawer.began')}
            hint={t('money.drawer.beganHint')}
            testID="close-float"
          />
        )}
        <FormPeso control={control} name="counted" label={t('money.drawer.counted')} testID="close-counted" />
        <Button label={t('money.drawer.byPieces')} onPress={onPieces} testID="close-pieces" />
        {expectedCentavos === undefined ? (
          <Hint text={t('money.drawer.blind')} />
        ) : (
          countedCentavos !== undefined && <Difference centavos={countedCentavos - expectedCentavos} />
        )}
        <FormPeso
          control={control}
          name="left"
          label={t('money.drawer.left')}
          optional
          check={byRule((left) => checkLeft(readPesos(left) ?? NaN, countedCentavos ?? Infinity))}
          placeholder={typedPesos(leftCentavos ?? 0)}
          hint={taken > 0 ? t('money.drawer.ownerTakes', { amount: pesos(taken) }) : undefined}
          testID="close-left"
        />
        <FormText control={control} name="note" label={t('common.note')} optional testID="close-note" />
      </Card>
    </Section>
  );
}
