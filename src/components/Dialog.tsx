import { useContext, useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { themed } from '../design/theme';
import { radius, size, space, type Tone } from '../design/tokens';
import { useWindowSize } from '../design/windowSize';
import { t } from '../i18n';
import { Button, IconButton } from './Button';
import { InStack } from './dialogs/InStack';
import { ChangedFields } from './dialogs/typedWork';
import { Inline, Stack } from './Layout';
import { Notice } from './Notice';
import { Scroll } from './Page';
import { Presence } from './presence';
import { Foot } from './Scrolling';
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

function Sheet({ title, onClose, fixed, footer, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const { short } = useWindowSize();
  const part = [styles.part, short && styles.shortPart];
  const body = (
    <Stack gap={short ? 'sm' : 'lg'} fill={fixed} style={part}>
      {children}
    </Stack>
  );
  return (
    <View style={[styles.sheet, fixed && styles.tall]}>
      <Inline style={[styles.head, short && styles.shortHead]}>
        <Text look="heading" role="heading" aria-level={2} fill>
          {title}
        </Text>
        <IconButton icon="x" tone="quiet" label={t('common.close')} onPress={onClose} />
      </Inline>
      {fixed ? body : children ? <Scroll>{body}</Scroll> : null}
      {footer ? (
        <Foot>
          <Stack gap={short ? 'xs' : 'sm'} style={part}>
            {footer}
          </Stack>
        </Foot>
      ) : null}
    </View>
  );
}

/**
 * Open while it is mounted. ×, Escape and Back ask before they drop what was typed, and a tap outside does
 * nothing. It closes when its screen is left, or waits there for the user's return if it holds typed work.
 */
export function Dialog(props: DialogProps): ReactElement | null {
  const { title, onClose } = props;
  const [changed] = useState(() => new Set<string>());
  const [asking, setAsking] = useState(false);
  const inView = useContext(Presence) === 'shown';
  const leave = useEffectEvent(() => changed.size === 0 && onClose());
  useEffect(() => void (inView || leave()), [inView]);
  if (!inView) return null;
  const requestClose = (): void => (changed.size > 0 ? setAsking(true) : onClose());
  const discard = (): void => {
    setAsking(false);
    onClose();
  };
  return (
    <>
      <InStack title={title} onRequestClose={requestClose}>
        <ChangedFields value={changed}>
          <Sheet {...props} onClose={requestClose} />
        </ChangedFields>
      </InStack>
      {asking && <DiscardDialog onDiscard={discard} onKeep={() => setAsking(false)} />}
    </>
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

/** Asked before a form or a dialog is left with typed work in it. */
export function DiscardDialog(props: { onDiscard: () => void; onKeep: () => void }): ReactElement {
  return (
    <ConfirmDialog
      title={t('common.discardTitle')}
      action={t('common.discard')}
      closeLabel={t('common.keepEditing')}
      tone="danger"
      onAction={props.onDiscard}
      onClose={props.onKeep}
    />
  );
}

const useStyles = themed((colors) => ({
  sheet: {
    width: '100%',
    maxWidth: size.form,
    flexShrink: 1,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  tall: { flex: 1, maxHeight: 680 },
  head: { padding: space.sm, paddingLeft: space.lg },
  shortHead: { paddingVertical: 0 },
  part: { paddingHorizontal: space.lg, paddingBottom: space.lg, paddingTop: 2 },
  shortPart: { paddingBottom: space.xs },
}));
