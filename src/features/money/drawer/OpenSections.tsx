import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Section } from '../../../components/Card';
import { Inline } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Peso } from '../../../components/Peso';
import { Row } from '../../../components/Row';
import { useCommand } from '../../../context/useCommand';
import { ENTRY_KINDS, type DrawerEntry } from '../../../domain/money/drawer/entries';
import { pesos } from '../../../domain/pesos';
import { t } from '../../../i18n';
import { toldSum } from '../../../i18n/drawerText';
import { dayText, joined } from '../../../i18n/format';
import { assignCash, type BackdatedCash, type DrawerNow } from '../../../services/money/drawer/closing';
import { ToldRow, useNameOf } from '../figures/SumRows';
import { EntryDialog } from './EntryDialog';
import { Hint, Listed } from './Listed';
import { MoveList } from './MoveList';

export function MovesSection({ moves, period, categories, owner }: DrawerNow): ReactElement {
  const [entering, setEntering] = useState<DrawerEntry['kind']>();
  return (
    <Section title={t('money.drawer.moves')}>
      <Inline wrap>
        {ENTRY_KINDS.filter((kind) => owner || kind === 'paidOut').map((kind) => (
          <Button
            key={kind}
            label={t(`money.drawer.entry.${kind}.button`)}
            fill
            onPress={() => setEntering(kind)}
            testID={`drawer-${kind}`}
          />
        ))}
      </Inline>
      {moves.length === 0 && <Hint text={t('money.drawer.noMoves')} />}
      <MoveList moves={moves} period={period} />
      {entering && (
        <EntryDialog kind={entering} categories={categories} onClose={() => setEntering(undefined)} />
      )}
    </Section>
  );
}

export function DriversSection({ withDrivers }: Pick<DrawerNow, 'withDrivers'>): ReactElement | null {
  const nameOf = useNameOf();
  if (withDrivers.length === 0) return null;
  return (
    <Section title={t('money.drawer.withDrivers')}>
      <Hint text={t('money.drawer.withDriversHint')} />
      <Listed
        items={withDrivers}
        renderRow={({ runId, driverId, centavos }) => (
          <Row key={runId} icon="truck" title={nameOf(driverId)}>
            <Peso centavos={centavos} />
          </Row>
        )}
      />
    </Section>
  );
}

export function BackdatedSection({
  backdated,
}: {
  backdated: readonly BackdatedCash[];
}): ReactElement | null {
  const [nameOf, command] = [useNameOf(), useCommand(assignCash, { instant: true })];
  if (backdated.length === 0) return null;
  const renderRow = ({ sum, offer }: BackdatedCash): ReactElement => {
    const told = toldSum(sum, nameOf);
    const detail = offer
      ? t('money.drawer.offer', { amount: pesos(offer.centavos) })
      : t('money.drawer.assigned', { amount: pesos(sum.countedCentavos ?? 0) });
    return (
      <ToldRow
        key={sum.id}
        told={{ ...told, title: joined(dayText(sum.day), told.title), detail }}
        checked={!offer}
        onPress={() => command.run({ sumId: sum.id, assigned: offer !== undefined })}
        testID="backdated-row"
      />
    );
  };
  return (
    <Section title={t('money.drawer.backdated')}>
      <Notice text={command.error} />
      <Listed items={backdated} renderRow={renderRow} />
    </Section>
  );
}
