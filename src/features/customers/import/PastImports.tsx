import { useState, type ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Rows, Section } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/Dialog';
import { Row } from '../../../components/Row';
import { announce } from '../../../components/Toasts';
import { useCommand } from '../../../context/useCommand';
import { useLive } from '../../../context/useLive';
import { t } from '../../../i18n';
import { timeText } from '../../../i18n/format';
import { pastImports, undoImport, type PastImport } from '../../../services/customers/importing';

/** The latest imports. Each can be taken back until one of its customers is used. */
export function PastImports({ onUndone }: { onUndone: () => void }): ReactElement | null {
  const imports = useLive(pastImports).data ?? [];
  const undoing = useCommand(undoImport);
  const [asked, setAsked] = useState<PastImport>();
  const close = (): void => {
    undoing.clearError();
    setAsked(undefined);
  };
  const undo = (key: string): void =>
    undoing.run(key, () => {
      announce(t('customers.import.undone'));
      close();
      onUndone();
    });
  if (imports.length === 0) return null;
  return (
    <Section title={t('customers.import.past')}>
      <Rows>
        {imports.map((past) => (
          <Row
            key={past.key}
            title={t('customers.import.pastCount', { count: past.customers })}
            detail={timeText(past.at)}
            testID="import-past"
          >
            {past.usedName === null ? (
              <Button
                label={t('customers.import.undo')}
                tone="danger"
                onPress={() => setAsked(past)}
                testID="import-undo"
              />
            ) : (
              <Badge label={t('customers.import.inUse')} />
            )}
          </Row>
        ))}
      </Rows>
      {asked && (
        <ConfirmDialog
          title={t('customers.import.undoTitle')}
          text={t('customers.import.undoText', { count: asked.customers })}
          action={t('customers.import.undo')}
          tone="danger"
          command={undoing}
          onAction={() => undo(asked.key)}
          onClose={close}
        />
      )}
    </Section>
  );
}
