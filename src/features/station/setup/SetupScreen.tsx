import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormPin, FormText } from '../../../components/fields/FormFields';
import { IconSquare } from '../../../components/Icon';
import { Across, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Fact } from '../../../components/Row';
import { Words } from '../../../components/Text';
import { t } from '../../../i18n';
import { RestorePanel } from '../../backup/restore/RestorePanel';

export interface SetupValues {
  name: string;
  pin: string;
}

interface SetupScreenProps {
  control: Control<SetupValues>;
  valid: boolean;
  busy: boolean;
  error: string | undefined;
  onSave: () => void;
  onSample: () => void;
}

export function SetupScreen({
  control,
  valid,
  busy,
  error,
  onSave,
  onSample,
}: SetupScreenProps): ReactElement {
  return (
    <Page title={t('common.appName')} narrow>
      <Across gap="lg">
        <IconSquare name="gallon" size={64} />
        <Stack gap="xs" fill>
          <Words look="title">{t('setup.welcome')}</Words>
          <Words tone="quiet">{t('setup.intro')}</Words>
        </Stack>
      </Across>
      <Card>
        <FormText
          control={control}
          name="name"
          label={t('setup.name')}
          autoCapitalize="words"
          testID="station-name"
        />
        <Fact label={t('setup.currency')}>{t('setup.peso')}</Fact>
        <FormPin control={control} name="pin" label={t('setup.pin')} hint={t('setup.pinHint')} optional />
        <Notice text={error} />
        <Button
          label={t('setup.save')}
          kind="solid"
          large
          disabled={!valid}
          busy={busy}
          onPress={onSave}
          testID="setup-save"
        />
      </Card>
      <Words look="label" tone="quiet">
        {t('setup.others')}
      </Words>
      <Button label={t('setup.sample')} icon="eye" busy={busy} onPress={onSample} testID="sample-open" />
      <RestorePanel />
    </Page>
  );
}
