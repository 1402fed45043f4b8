import type { ReactElement } from 'react';

import { Rows, Section } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { pesos } from '../../../domain/pesos';
import { t } from '../../../i18n';
import { numberText } from '../../../i18n/format';
import type { CheckName, FailedCheck, Finding } from '../../../services/station/checkData';

type RecordScreen =
  'Order' | 'Customer' | 'Supply' | 'Run' | 'EditProduct' | 'EditExpense' | 'MaintenanceItem';
export type OpenRecord = (screen: RecordScreen, id: number) => void;

/** The screen where each check's records can be looked at. */
const SCREENS: Record<CheckName, RecordScreen | undefined> = {
  orderTotal: 'Order',
  orderPaid: 'Order',
  orderStatus: 'Order',
  orderOnRun: 'Order',
  stock: 'Supply',
  gallonsHeld: 'Customer',
  slimsHeld: 'Customer',
  runCash: 'Run',
  remittanceExpected: 'Run',
  remittanceDifference: 'Run',
  runLock: 'Run',
  flaggedProduct: 'EditProduct',
  flaggedCustomer: 'Customer',
  flaggedOrder: 'Order',
  flaggedRun: 'Run',
  flaggedExpense: 'EditExpense',
  flaggedService: 'MaintenanceItem',
  references: undefined,
};
const COUNTED: readonly CheckName[] = ['stock', 'gallonsHeld', 'slimsHeld'];

function comparison(name: CheckName, { stored, recomputed }: Finding): string | undefined {
  if (stored === null || recomputed === null) return undefined;
  const text = COUNTED.includes(name) ? numberText : pesos;
  return t('station.checkData.compared', { stored: text(stored), recomputed: text(recomputed) });
}

export function Findings({ check, onOpen }: { check: FailedCheck; onOpen: OpenRecord }): ReactElement {
  const { name, count, findings } = check;
  const screen = SCREENS[name];
  return (
    <Section title={t(`station.checkData.checks.${name}.title`)}>
      <Text tone="quiet">{t(`station.checkData.checks.${name}.hint`)}</Text>
      <Rows>
        {findings.map((finding, index) => (
          <Row
            key={index}
            title={finding.label}
            detail={comparison(name, finding)}
            onPress={screen && (() => onOpen(screen, finding.id))}
            testID="check-finding"
          />
        ))}
      </Rows>
      {count > findings.length && (
        <Text tone="quiet">
          {t('station.checkData.more', { number: numberText(count - findings.length) })}
        </Text>
      )}
    </Section>
  );
}
