import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/fields/TextField';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import type { CommandState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';

interface ImportStartScreenProps {
  pasted: string;
  onPaste: (text: string) => void;
  reading: CommandState;
  /** How many the last import added. */
  added: number | undefined;
  onPick: () => void;
  onReadPasted: () => void;
  onSeeCustomers: () => void;
  /** Earlier imports. */
  children: ReactNode;
}

export function ImportStartScreen({
  pasted,
  reading,
  added,
  ...props
}: ImportStartScreenProps): ReactElement {
  return (
    <Page title={t('customers.import.title')} narrow>
      {added === undefined ? (
        <Text>{t('customers.import.intro')}</Text>
      ) : (
        <Notice tone="success" text={t('customers.import.done', { count: added })} testID="import-done">
          <Button
            label={t('customers.import.see')}
            kind="plain"
            tone="success"
            onPress={props.onSeeCustomers}
          />
        </Notice>
      )}
      <Notice text={reading.error} testID="import-error" />
      <Card>
        <Button
          label={t('customers.import.pick')}
          icon="file-text"
          kind="solid"
          busy={reading.busy}
          onPress={props.onPick}
          testID="import-pick"
        />
        <Text look="caption" tone="quiet">
          {t('customers.import.pickHint')}
        </Text>
      </Card>
      <Card>
        <TextField
          label={t('customers.import.paste')}
          hint={t('customers.import.pasteHint')}
          value={pasted}
          onChange={props.onPaste}
          multiline
          textAlignVertical="top"
          style={{ height: 96, paddingTop: 12 }}
          testID="import-text"
        />
        {pasted.trim() !== '' && (
          <Button
            label={t('customers.import.readPasted')}
            busy={reading.busy}
            onPress={props.onReadPasted}
            testID="import-read"
          />
        )}
      </Card>
      {props.children}
    </Page>
  );
}
