import {
  Component,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themed } from '../../design/theme';
import { space } from '../../design/tokens';
import { FollowsWindow, holdLayout, useKeyboardOpen, useWindowSize } from '../../design/windowSize';
import { moveReaderTo } from '../../native/screenReader';
import { KeyboardRoom } from '../KeyboardRoom';
import { unseen } from '../presence';
import { CanFocus } from './focus';
import { useDialogStack, type StackedDialog } from './stack';

class HandBackFault extends Component<Pick<StackedDialog, 'onFault' | 'children'>, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onFault(error);
  }

  override render(): ReactNode {
    return this.state.failed ? null : this.props.children;
  }
}

interface LayerProps {
  dialog: StackedDialog;
  onTop: boolean;
  /** The Modal is on the screen. */
  shown: boolean;
}

function Layer({ dialog, onTop, shown }: LayerProps): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const margin = useWindowSize().short ? space.xs : space.md;
  const clearOfEdges = {
    paddingTop: top + margin,
    paddingRight: right + space.md,
    paddingBottom: (useKeyboardOpen() ? 0 : bottom) + margin,
    paddingLeft: left + space.md,
  };
  const view = useRef<View>(null);
  const active = onTop && shown;
  useEffect(() => void (active && view.current && moveReaderTo(view.current)), [active]);
  // Before the next dialog's field takes the keyboard.
  useLayoutEffect(() => void (onTop || Keyboard.dismiss()), [onTop]);
  return (
    <View
      ref={view}
      tabIndex={-1}
      aria-hidden={!onTop}
      style={[styles.layer, clearOfEdges, !onTop && [unseen.aside, unseen.covered]]}
    >
      <HandBackFault onFault={dialog.onFault}>
        {dialog.carry(
          <FollowsWindow value>
            <CanFocus value={active}>{dialog.children}</CanFocus>
          </FollowsWindow>,
        )}
      </HandBackFault>
    </View>
  );
}

function OpenDialogs(): ReactElement {
  const styles = useStyles();
  const dialogs = [...useDialogStack()];
  const top = dialogs.at(-1)?.[1];
  const [shown, setShown] = useState(false);
  useLayoutEffect(holdLayout, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={top?.title}
      onRequestClose={top?.onRequestClose}
      onShow={() => setShown(true)}
    >
      <KeyboardRoom>
        <View style={styles.scrim}>
          {dialogs.map(([id, dialog]) => (
            <Layer key={id} dialog={dialog} onTop={dialog === top} shown={shown} />
          ))}
        </View>
      </KeyboardRoom>
    </Modal>
  );
}

/**
 * The app's one Modal, which holds every open dialog. On iOS, nested Modals that close together can leave a
 * layer that blocks touches, and one that opens as another closes may never show.
 */
export function DialogHost(): ReactElement | null {
  return useDialogStack((stack) => stack.size > 0) ? <OpenDialogs /> : null;
}

const useStyles = themed((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  layer: { flex: 1, alignItems: 'center', justifyContent: 'center', outlineWidth: 0, outlineStyle: 'solid' },
}));
