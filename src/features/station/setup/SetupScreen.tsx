import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormPin, FormText } from '../../../components/fields/FormFields';
import { IconSquare } from '../../../components/Icon';
import { LanguagePills } from '../../../components/LanguagePills';
import { Inline, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Fact } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { chooseDeviceLanguage, useLanguage } from '../../../context/language';
import { t } from '../../../i18n';
import { RestorePanel } from '../../backup';
import { PhoneSetupButton } from '../../phone';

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
      <Inline gap="lg">
        <IconSquare name="gallon" size={64} />
        <Stack gap="xs" fill>
          <Text look="title">{t('station.setup.welcome')}</Text>
          <Text tone="quiet">{t('station.setup.intro')}</Text>
        </Stack>
      </Inline>
      <Card>
        <LanguagePills value={useLanguage()} onChange={chooseDeviceLanguage} />
        <FormText
          control={control}
          name="name"
          label={t('station.setup.name')}
          autoCapitalize="words"
          testID="station-name"
        />
        <Fact label={t('station.setup.currency')}>{t('station.setup.peso')}</Fact>
        <FormPin
          control={control}
          name="pin"
          label={t('station.setup.pin')}
          hint={t('station.setup.pinHint')}
          optional
        />
        <Notice text={error} />
        <Button
          label={t('station.setup.save')}
          kind="solid"
          large
          disabled={!valid}
          busy={busy}
          onPress={onSave}
          testID="setup-save"
        />
      </Card>
      <Text look="label" tone="quiet">
        {t('station.setup.others')}
      </Text>
      <PhoneSetupButton />
      <Button
        label={t('station.setup.sample')}
        icon="eye"
        busy={busy}
        onPress={onSample}
        testID="sample-open"
      />

      <RestorePanel />
    </Page>
  );
}
