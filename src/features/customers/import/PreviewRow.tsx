import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Row';
import type { PlannedRow } from '../../../domain/customers/import/plan';
import type { Sheet } from '../../../domain/customers/import/sheet';
import { pesos } from '../../../domain/pesos';
import { t } from '../../../i18n';
import { containersText, joined } from '../../../i18n/format';
import { problemTexts, unitOf } from './problemText';

interface PreviewRowProps {
  row: PlannedRow;
  sheet: Sheet;
  ticked: boolean;
  onToggle: () => void;
}

export function PreviewRow({ row, sheet, ticked, onToggle }: PreviewRowProps): ReactElement {
  const { name, phone, area, addressNote, openingCentavos, openingContainers: held } = row.person;
  if (row.fate === 'known') {
    return (
      <Row
        title={name}
        detail={joined(
          phone,
          area,
          openingCentavos > 0 && t('customers.import.notAdded', { amount: pesos(openingCentavos) }),
        )}
        testID="import-known"
      >
        <Badge label={t('customers.import.knownBadge')} />
      </Row>
    );
  }
  if (row.fate !== 'new') {
    const place = t(`customers.import.place.${unitOf(sheet)}`, { number: row.number });
    return (
      <Row
        icon="alert-triangle"
        tone="accent"
        title={joined(place, name || phone)}
        detail={problemTexts(row, sheet).join('\n')}
        testID="import-problem"
      />
    );
  }
  return (
    <Row
      title={name}
      detail={joined(phone, area, addressNote, held.gallon + held.slim > 0 && containersText(held))}
      checked={ticked}
      onPress={onToggle}
      testID="import-row"
    >
      {openingCentavos > 0 && (
        <Badge tone="accent" label={t('common.owes', { amount: pesos(openingCentavos) })} />
      )}
    </Row>
  );
}
