import type { ReactElement } from 'react';

import { Section } from '../../components/Card';
import { FrameSlots } from '../../components/Frame';
import { Page } from '../../components/Page';
import { useDeviceSettings } from '../../context/deviceSettings';
import { useStation } from '../../context/session';
import { t } from '../../i18n';
import { SampleBanner } from '../station';
import { ProfileChooser } from './ProfileChooser';

const SLOTS = { banner: <SampleBanner /> };

export function SignInContainer(): ReactElement {
  const lastProfileId = useDeviceSettings((settings) => settings.lastProfileId);
  return (
    <FrameSlots value={SLOTS}>
      <Page title={useStation().station?.name ?? t('common.appName')} narrow>
        <Section title={t('people.who')}>
          <ProfileChooser askFirst={lastProfileId} />
        </Section>
      </Page>
    </FrameSlots>
  );
}
