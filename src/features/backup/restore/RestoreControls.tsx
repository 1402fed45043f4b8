import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { PinField } from '../../../components/fields/PinField';
import { Toggle } from '../../../components/fields/Toggle';
import { Inline, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { isPin } from '../../../domain/people/pins';
import { t } from '../../../i18n';
import { RecoverButton } from '../recovery/RecoverButton';
import { PreviewFacts } from './PreviewFacts';
import type { RestoreFlow } from './useRestore';
import { WorkProgress } from './WorkProgress';

interface Props {
  flow: RestoreFlow;
  /** Where there is no PIN of today to keep, for a backup whose owner has a PIN. */
  offersPin?: boolean;
}

/** One dialog for every step, as iOS cannot close one and open another at the same moment. */
function RestoreDialog({ flow, offersPin }: Props): ReactElement {
  const { progress } = flow;
  const preview = progress ? undefined : flow.preview;
  const [newPin, setNewPin] = useState<string>();
  const footer = (
    <Inline wrap>
      <Button label={t('common.cancel')} tone="quiet" fill onPress={flow.cancel} testID="restore-cancel" />
      {preview && (
        <Button
          label={t(preview.current ? 'backup.preview.confirm' : 'backup.preview.confirmFresh')}
          kind="solid"
          tone={preview.current ? 'danger' : 'primary'}
          fill
          busy={flow.busy}
          disabled={newPin !== undefined && !isPin(newPin)}
          onPress={() => flow.confirm(newPin)}
          testID="restore-confirm"
        />
      )}
    </Inline>
  );
  return (
    <Dialog
      title={t(preview ? 'backup.preview.title' : 'backup.restoring.title')}
      onClose={flow.cancel}
      footer={footer}
    >
      {progress && <WorkProgress {...progress} />}
      {preview && <PreviewFacts {...preview} />}
      {preview?.bundle.owner.pinHash && offersPin ? (
        <Stack>
          <Toggle
            label={t('backup.preview.setPin')}
            value={newPin !== undefined}
            onChange={(on) => setNewPin(on ? '' : undefined)}
            testID="restore-set-pin"
          />
          {newPin !== undefined && (
            <PinField
              label={t('backup.preview.newPin')}
              autoFocus
              onChange={setNewPin}
              testID="restore-pin"
            />
          )}
        </Stack>
      ) : null}
    </Dialog>
  );
}

export function RestoreControls({ flow, offersPin }: Props): ReactElement {
  return (
    <Stack>
      <Button
        label={t('backup.restoring.pick')}
        icon="folder"
        busy={flow.busy}
        onPress={flow.pick}
        testID="restore-pick"
      />
      <Notice
        text={flow.error && t('backup.restoring.unchanged', { reason: flow.error })}
        testID="restore-error"
      />
      {flow.foundDamage && <RecoverButton />}
      {(flow.preview || flow.progress) && <RestoreDialog flow={flow} offersPin={offersPin} />}
    </Stack>
  );
}
