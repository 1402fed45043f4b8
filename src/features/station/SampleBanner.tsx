import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Inline } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLanguage } from '../../context/language';
import { useStation } from '../../context/session';
import { useCommand } from '../../context/useCommand';
import { useColors } from '../../design/theme';
import { useWindowSize } from '../../design/windowSize';
import { t } from '../../i18n';
import { leaveSample } from '../../services/station/sample';

/** Marks every screen of the sample station, and is the way out of it. */
export function SampleBanner(): ReactElement | null {
  const leave = useCommand(leaveSample);
  const style = { backgroundColor: useColors().accentTint, paddingLeft: useWindowSize().gutter };
  useLanguage();
  if (!useStation().station?.sample) return null;
  return (
    <Inline style={style}>
      <Text look="label" tone="accent" fill>
        {leave.error ?? t('station.setup.sampleMark')}
      </Text>
      <Button
        label={t('station.setup.leaveSample')}
        kind="plain"
        tone="accent"
        busy={leave.busy}
        onPress={() => leave.run()}
        testID="sample-leave"
      />
    </Inline>
  );
}
