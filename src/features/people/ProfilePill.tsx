import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useGate, useProfile } from '../../context/session';
import { themed } from '../../design/theme';
import { radius, size, space } from '../../design/tokens';
import { t } from '../../i18n';
import { ProfileChooser } from './ProfileChooser';

/** In every top bar: who is signed in, and the way to someone else. */
export function ProfilePill(): ReactElement {
  const styles = useStyles();
  const gate = useGate();
  const name = useProfile()?.name ?? '';
  const [open, setOpen] = useState(false);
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
