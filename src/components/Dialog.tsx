import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themed } from '../design/theme';
import { radius, size, space, type Tone } from '../design/tokens';
import { t } from '../i18n';
import { Button, IconButton } from './Button';
import { KeyboardRoom } from './KeyboardRoom';
import { Inline, Stack } from './Layout';
import { Notice } from './Notice';
import { Scroll } from './Page';
import { Text } from './Text';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** Tall and not scrolling: for a List. */
  fixed?: boolean;
  /** Stays at the foot, for the buttons. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Open while it is mounted. A tap outside does not close it, so a wet hand loses nothing typed. */
export function Dialog({ title, onClose, fixed, footer, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const body = (
    <Stack gap="lg" fill={fixed} style={styles.body}>
      {children}
    </Stack>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardRoom>
        <View style={[styles.scrim, { paddingTop: top + space.md, paddingBottom: bottom + space.md }]}>
          <View style={[styles.sheet, fixed && styles.tall]}>
            <Inline style={styles.head}>
              <Text look="heading" role="heading" aria-level={2} fill>
                {title}
              </Text>
              <IconButton icon="x" tone="quiet" label={t('common.close')} onPress={onClose} />
            </Inline>
            {fixed ? body : children ? <Scroll>{body}</Scroll> : null}
            {footer ? (
              <Stack gap="sm" style={styles.body}>
                {footer}
              </Stack>
            ) : null}
          </View>
        </View>
      </KeyboardRoom>
    </Modal>
  );
}

interface ConfirmDialogProps extends Pick<DialogProps, 'title' | 'onClose' | 'children'> {
  text?: string;
  /** The button names the action: "Delete", not "OK". */
  action: string;
  onAction: () => void;
  tone?: Tone;
  disabled?: boolean;
  closeLabel?: string;
  /** The command that the action runs. */
  command?: { busy: boolean; error: string | undefined };
  /** Goes on the action's button. */
  testID?: string;
}

/** A question, or a small form, with one action. */
export function ConfirmDialog({
  title,
  text,
  action,
  onAction,
  onClose,
  command,
  children,
  ...button
}: ConfirmDialogProps): ReactElement {
  const { closeLabel = t('common.cancel'), testID = 'dialog-action', ...look } = button;
  const footer = (
    <>
      <Notice text={command?.error} />
      <Inline wrap>
        <Button label={closeLabel} tone="quiet" fill onPress={onClose} />
        <Button
          {...look}
          label={action}
          kind="solid"
          fill
          busy={command?.busy}
          onPress={onAction}
          testID={testID}
        />
      </Inline>
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} footer={footer}>
      {text || children ? (
        <>
          {text ? <Text>{text}</Text> : null}
          {children}
        </>
      ) : null}
    </Dialog>
  );
}

const useStyles = themed((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    backgroundColor: colors.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: size.form,
    flexShrink: 1,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  tall: { flex: 1, maxHeight: 680 },
  head: { padding: space.sm, paddingLeft: space.lg },
  body: { paddingHorizontal: space.lg, paddingBottom: space.lg, paddingTop: 2 },
}));
