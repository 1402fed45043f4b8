import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Inline, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import type { Tone } from '../../../design/tokens';
import { pesos } from '../../../domain/pesos';
import { t } from '../../../i18n';
import { dayText, joined } from '../../../i18n/format';
import { openAppSettings } from '../../../native/appSettings';
import { CameraDialog } from './CameraDialog';
import { ReceiptPhoto, StoredReceiptPhoto } from './ReceiptPhoto';
import type { FormReceipt } from './useFormReceipt';
import type { ReceiptStatus } from './useReceipt';

const TONES: Record<ReceiptStatus, Tone> = {
  preparing: 'quiet',
  reading: 'quiet',
  read: 'primary',
  unread: 'accent',
  denied: 'accent',
  notAnImage: 'danger',
  noCamera: 'danger',
};

function OpenSettings(): ReactElement {
  const [opened, setOpened] = useState(true);
  return (
    <>
      <Button
        label={t('expenses.receipts.openSettings')}
        icon="settings"
        onPress={() => void openAppSettings().then(setOpened)}
      />
      {!opened && <Notice tone="quiet" text={t('expenses.receipts.settingsHint')} />}
    </>
  );
}

export function ReceiptField({ receipt }: { receipt: FormReceipt }): ReactElement {
  const { photo, receiptId, status, reading, offers } = receipt;
  const [filming, setFilming] = useState(false);
  const found = joined(pesos(reading?.totalCentavos ?? 0), reading?.date && dayText(reading.date));
  const attached = photo !== undefined || receiptId !== undefined;
  return (
    <Card>
      <Inline gap="lg" wrap>
        {photo ? (
          <ReceiptPhoto uri={photo.uri} />
        ) : (
          receiptId !== undefined && <StoredReceiptPhoto id={receiptId} />
        )}
        <Stack gap="none" style={{ flexGrow: 1, flexBasis: 160 }}>
          <Text look="strong">
            {attached
              ? t('expenses.receipts.receipt')
              : t('common.optional', { label: t('expenses.receipts.receipt') })}
          </Text>
          <Text look="caption" tone="quiet">
            {t(attached ? 'expenses.receipts.viewHint' : 'expenses.receipts.hint')}
          </Text>
          {attached && (
            <Inline>
              <Button
                label={t('expenses.receipts.remove')}
                kind="plain"
                tone="danger"
                icon="x"
                onPress={receipt.remove}
              />
            </Inline>
          )}
        </Stack>
      </Inline>
      {!attached && (
        <Inline wrap>
          <Button
            label={t('expenses.receipts.camera')}
            icon="camera"
            fill
            busy={receipt.preparing}
            onPress={() => void receipt.mayUseCamera().then(setFilming)}
            testID="receipt-camera"
          />
          <Button
            label={t('expenses.receipts.gallery')}
            icon="image"
            fill
            busy={receipt.preparing}
            onPress={receipt.pick}
            testID="receipt-gallery"
          />
        </Inline>
      )}
      {status && (
        <Notice
          tone={TONES[status]}
          text={t(`expenses.receipts.status.${status}`, { found })}
          testID="receipt-status"
        />
      )}
      {status === 'denied' && <OpenSettings />}
      {offers.length > 0 && (
        <Inline wrap>
          {offers.map(({ label, accept }) => (
            <Button key={label} label={label} onPress={accept} />
          ))}
        </Inline>
      )}
      {filming && (
        <CameraDialog
          onClose={() => setFilming(false)}
          onPhoto={(uri) => {
            setFilming(false);
            void receipt.attach(async () => uri);
          }}
          onFailure={() => {
            setFilming(false);
            receipt.report('noCamera');
          }}
        />
      )}
    </Card>
  );
}
