import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Inline, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { answerDateQuestion, useDateInDoubt } from '../../../context/clock';
import { useDeviceSettings } from '../../../context/deviceSettings';
import { useSession, useStation, useToday } from '../../../context/session';
import { themed } from '../../../design/theme';
import { space } from '../../../design/tokens';
import { t } from '../../../i18n';
import { fullDayText } from '../../../i18n/format';

function Yes({ fill }: { fill?: boolean }): ReactElement {
  const accept = (): void => answerDateQuestion(true);
  return (
    <Button label={t('station.clock.yes')} kind="solid" fill={fill} onPress={accept} testID="clock-right" />
  );
}

function BeforeSaving(): ReactElement {
  const today = useToday();
  const latestDay = useDeviceSettings((settings) => settings.latestDay) ?? today;
  const decline = (): void => answerDateQuestion(false);
  return (
    <Dialog title={t('station.clock.title')} onClose={decline}>
      <Stack gap="lg" testID="clock-question">
        <Text look="title">{fullDayText(today)}</Text>
        <Text>{t('station.clock.lastUsed', { day: fullDayText(latestDay) })}</Text>
        <Text tone="quiet">{t('station.clock.wayBack')}</Text>
        <Inline wrap>
          <Button label={t('station.clock.no')} fill onPress={decline} testID="clock-wrong" />
          <Yes fill />
        </Inline>
      </Stack>
    </Dialog>
  );
}

/** While the date is in doubt, asks about it above every screen, and in a dialog once a save is waiting. */
export function ClockQuestion({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const insets = useSafeAreaInsets();
  const doubtful = useDateInDoubt();
  const saving = useSession(({ heldSaves }) => heldSaves.length > 0);
  const hasStation = useStation().station !== undefined;
  // With no station, there are no records for a new date to disagree with.
  useEffect(() => {
    if (doubtful && !hasStation) answerDateQuestion(true);
  }, [doubtful, hasStation]);
  const asking = doubtful && hasStation;
  const insetsBelow = useMemo(() => (asking ? { ...insets, top: 0 } : insets), [asking, insets]);
  return (
    <>
      {asking && (
        <Stack style={[styles.ground, { paddingTop: insets.top }]}>
          <Inline wrap role="alert" style={styles.strip} testID={saving ? undefined : 'clock-question'}>
            <Text look="label" tone="accent" style={styles.words}>
              {t('station.clock.question', { day: fullDayText(today) })}
            </Text>
            {!saving && <Yes />}
          </Inline>
        </Stack>
      )}
      <SafeAreaInsetsContext value={insetsBelow}>{children}</SafeAreaInsetsContext>
      {saving && <BeforeSaving />}
    </>
  );
}

const useStyles = themed((colors) => ({
  ground: { backgroundColor: colors.bar },
  strip: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: colors.accentTint },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
}));
