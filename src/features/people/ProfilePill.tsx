import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { LanguagePills } from '../../components/LanguagePills';
import { Notice } from '../../components/Notice';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useLanguage } from '../../context/language';
import { useGate, useProfile } from '../../context/session';
import { useCommand } from '../../context/useCommand';
import { themed } from '../../design/theme';
import { radius, size, space } from '../../design/tokens';
import { t } from '../../i18n';
import { chooseLanguage } from '../../services/people/profiles';
import { ProfileChooser } from './ProfileChooser';

function OwnLanguage(): ReactElement {
  const choose = useCommand(chooseLanguage);
  return (
    <>
      <LanguagePills value={useLanguage()} onChange={(language) => choose.run(language)} />
      <Notice text={choose.error} />
    </>
  );
}

/** In every top bar: who is signed in, their language, and the way to someone else. */
export function ProfilePill(): ReactElement {
  const styles = useStyles();
  const gate = useGate();
  const name = useProfile()?.name ?? '';
  const [open, setOpen] = useState(false);
  useLanguage();
  const lock = <Button label={t('people.lock')} icon="lock" onPress={() => gate.signOut()} />;
  return (
    <>
      <Tap
        label={t('people.switch', { name })}
        onPress={() => setOpen(true)}
        style={styles.pill}
        testID="profile-pill"
      >
        <Text look="label" tone="onBar" numberOfLines={2}>
          {name}
        </Text>
        <Icon name="chevron-down" tone="onBar" size={18} />
      </Tap>
      {open && (
        <Dialog title={t('people.switchTitle')} onClose={() => setOpen(false)} footer={lock}>
          <ProfileChooser />
          <OwnLanguage />
        </Dialog>
      )}
    </>
  );
}

const useStyles = themed((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '42%',
    minHeight: size.target,
    paddingLeft: space.lg,
    paddingRight: space.md,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: `${colors.onBar}80`,
  },
}));
