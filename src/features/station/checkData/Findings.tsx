import type { ReactElement } from 'react';

import { Rows, Section } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { pesos } from '../../../domain/pesos';
import { t } from '../../../i18n';
import { numberText } from '../../../i18n/format';
import type { FailedCheck, Finding, RecordScreen } from '../../../services/station/checkData';

export type OpenRecord = (screen: RecordScreen, id: number) => void;

function comparison(check: FailedCheck, { stored, recomputed }: Finding): string | undefined {
  if (stored === null || recomputed === null) return undefined;
  const text = check.pesos ? pesos : numberText;
  return t('station.checkData.compared', { stored: text(stored), recomputed: text(recomputed) });
}

export function Findings({ check, onOpen }: { check: FailedCheck; onOpen: OpenRecord }): ReactElement {
  const { name, count, findings, opens } = check;
  return (
    <Section title={t(`station.checkData.checks.${name}.title`)}>
      <Text tone="quiet">{t(`station.checkData.checks.${name}.hint`)}</Text>
      <Rows>
        {findings.map((finding, index) => (
          <Row
            key={index}
            title={finding.label}
            detail={comparison(check, finding)}
            onPress={opens && (() => onOpen(opens, finding.id))}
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
