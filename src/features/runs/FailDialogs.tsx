import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../components/Dialog';
import { checks } from '../../components/fields/checks';
import { TextField } from '../../components/fields/TextField';
import { Inline } from '../../components/Layout';
import { Chip } from '../../components/Pills';
import type { CommandState } from '../../components/States';
import { NO_CONTAINERS } from '../../domain/containers/containers';
import type { Containers } from '../../domain/records';
import { readContainers, typedContainers } from '../../forms/containers/typedContainers';
import { t } from '../../i18n';
import { ContainerCounts } from '../containers';

const STOP_REASONS = ['closed', 'out', 'refused', 'lost'] as const;
const RUN_REASONS = ['vehicle', 'stock', 'weather'] as const;

const isReason = (typed: string): boolean => typed.trim() !== '' && !checks.note(typed);

export const stopReasons = (): string[] => STOP_REASONS.map((key) => t(`runs.drive.fail.reasons.${key}`));

interface ReasonProps {
  quick: string[];
  value: string;
  onChange: (reason: string) => void;
}

export function QuickReasons({ quick, value, onChange }: ReasonProps): ReactElement {
  return (
    <Inline wrap>
      {quick.map((reason) => (
        <Chip
          key={reason}
          label={reason}
          on={reason === value}
          onPress={() => onChange(reason)}
          testID="fail-quick"
        />
      ))}
    </Inline>
  );
}

function Reason(props: ReasonProps): ReactElement {
  const { value, onChange } = props;
  return (
    <>
      <QuickReasons {...props} />
      <TextField
        label={t('runs.drive.fail.reason')}
        value={value}
        onChange={onChange}
        error={checks.note(value)}
        testID="fail-reason"
      />
    </>
  );
}

interface Asking {
  command: CommandState;
  onClose: () => void;
}

interface FailDialogProps extends Asking {
  name: string;
  onSave: (reason: string, returned: Containers) => void;
}

export function FailDialog({ name, onSave, ...asking }: FailDialogProps): ReactElement {
  const [reason, setReason] = useState('');
  const [typed, setTyped] = useState(typedContainers(NO_CONTAINERS));
  const returned = readContainers(typed);
  return (
    <ConfirmDialog
      {...asking}
      title={t('runs.drive.fail.title', { name })}
      action={t('runs.drive.fail.save')}
      tone="danger"
      disabled={!returned || !isReason(reason)}
      onAction={() => returned && onSave(reason, returned)}
      testID="fail-save"
    >
      <Reason quick={stopReasons()} value={reason} onChange={setReason} />
      <ContainerCounts
        label={t('runs.drive.door.returned')}
        value={typed}
        onChange={setTyped}
        testID="returned"
      />
    </ConfirmDialog>
  );
}

interface EndDialogProps extends Asking {
  pending: number;
  onSave: (reason: string) => void;
}

export function EndDialog({ pending, onSave, ...asking }: EndDialogProps): ReactElement {
  const [reason, setReason] = useState('');
  return (
    <ConfirmDialog
      {...asking}
      title={t('runs.drive.end.open')}
      text={t('runs.drive.end.text', { count: pending })}
      action={t('runs.drive.end.save')}
      tone="danger"
      disabled={!isReason(reason)}
      onAction={() => onSave(reason)}
    >
      <Reason
        quick={RUN_REASONS.map((key) => t(`runs.drive.end.reasons.${key}`))}
        value={reason}
        onChange={setReason}
      />
    </ConfirmDialog>
  );
}
