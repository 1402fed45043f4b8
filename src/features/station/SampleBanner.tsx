import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Across } from '../../components/Layout';
import { Words } from '../../components/Text';
import { useFrontDoor } from '../../context/session';
import { useCommand } from '../../context/useCommand';
import { useColors } from '../../design/theme';
import { useWindowSize } from '../../design/windowSize';
import { t } from '../../i18n';
import { leaveSample } from '../../services/station/sample';

/** Marks every screen of the sample station, and is the way out of it. */
export function SampleBanner(): ReactElement | null {
  const leave = useCommand(leaveSample);
  const style = { backgroundColor: useColors().accentTint, paddingLeft: useWindowSize().gutter };
  if (!useFrontDoor().station?.sample) return null;
  return (
    <Across style={style}>
      <Words look="label" tone="accent" fill>
        {leave.error ?? t('setup.sampleMark')}
      </Words>
      <Button
        label={t('setup.leaveSample')}
        kind="plain"
        tone="accent"
        busy={leave.busy}
        onPress={() => leave.run()}
        testID="sample-leave"
      />
    </Across>
  );
}
