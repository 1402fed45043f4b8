import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP_MS, isSameSpot, SPOT_RADIUS, type Spot } from './tapSpot';

interface Watch extends Spot {
  /** Whether the control that was tapped has left the spot, been covered, or become another. */
  isGone(): boolean;
  stop(): void;
}

let watch: Watch | undefined;

const nameOf = (control: Element): string =>
  `${control.getAttribute('data-testid')} ${control.getAttribute('aria-label')}`;

/** A clear square that takes the tap, also from a text field or a picker, and leaves the focus where it is. */
function makeShield({ x, y }: Spot): HTMLElement {
  const shield = document.createElement('div');
  const side = 2 * SPOT_RADIUS;
  shield.style.cssText = `position:fixed;z-index:10000;left:${x - SPOT_RADIUS}px;top:${y - SPOT_RADIUS}px;width:${side}px;height:${side}px`;
  shield.onmousedown = (event) => event.preventDefault();
  return shield;
}

/** For the double-tap time, shields the spot whenever its control is gone. */
function watchSpot(spot: Spot, control: Element): Watch {
  const name = nameOf(control);
  const shield = makeShield(spot);
  const isGone = (): boolean => {
    const top = document.elementsFromPoint(spot.x, spot.y).find((element) => element !== shield);
    return !control.contains(top ?? null) || nameOf(control) !== name;
  };
  let frame = 0;
  // Just before a frame is drawn, looking costs no layout of its own.
  const look = (): void => {
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(() => {
      if (!isGone()) shield.remove();
      else if (!shield.isConnected) document.body.append(shield);
    });
  };
  const changes = new MutationObserver(look);
  changes.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
  const listening = new AbortController();
  for (const move of ['scroll', 'resize'])
    addEventListener(move, look, { capture: true, signal: listening.signal });
  const stop = (): void => {
    cancelAnimationFrame(frame);
    changes.disconnect();
    listening.abort();
    clearTimeout(timer);
    shield.remove();
    watch = undefined;
  };
  const timer = setTimeout(stop, DOUBLE_TAP_MS);
  return { ...spot, isGone, stop };
}

/** False for the second tap of a double tap, when another control has come under the finger since the first. */
export function acceptTap(event: GestureResponderEvent): boolean {
  const click: unknown = event.nativeEvent;
  // A screen reader's or a keyboard's press has no place.
  if (!(click instanceof MouseEvent) || click.detail === 0) return true;
  const spot = { x: click.clientX, y: click.clientY };
  // It can arrive before the frame that would have raised the shield.
  if (watch && isSameSpot(watch, spot) && watch.isGone()) return false;
  watch?.stop();
  watch = watchSpot(spot, event.currentTarget as unknown as Element);
  return true;
}
