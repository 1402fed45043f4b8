import type { Page } from '@playwright/test';

/** An 8-inch tablet on its side, with the keyboard up. */
export const KEYBOARD_UP = { width: 1007, height: 300 };

export interface Insets {
  top: number;
  bottom: number;
}

/** Gives a function that draws the page under the system's bars, as Android does. */
export async function systemBars(page: Page) {
  const session = await page.context().newCDPSession(page);
  return async (insets: Insets) =>
    void (await session.send('Emulation.setSafeAreaInsetsOverride', { insets }));
}

/** Opens a path as the browser's Back and Forward do, without loading the app again. */
export async function goInPage(page: Page, path: string) {
  await page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** The controls that a finger cannot reach, however the page is scrolled: covered, cut off or under a bar. */
export function outOfReach(page: Page, insets: Insets) {
  return page.evaluate(({ top, bottom }) => {
    const middleOf = (element: Element) => {
      const box = element.getBoundingClientRect();
      return { x: box.left + box.width / 2, y: box.top + box.height / 2 };
    };
    const isReached = (control: Element) => {
      for (let holder = control.parentElement; holder; holder = holder.parentElement) {
        if (/auto|scroll/.test(getComputedStyle(holder).overflowY))
          holder.scrollTop += middleOf(control).y - middleOf(holder).y;
        if (/auto|scroll/.test(getComputedStyle(holder).overflowX))
          holder.scrollLeft += middleOf(control).x - middleOf(holder).x;
      }
      const { x, y } = middleOf(control);
      // A disabled control lets taps through to what holds it.
      const hit = document.elementFromPoint(x, y);
      const uncovered = hit && (control.contains(hit) || (control.ariaDisabled && hit.contains(control)));
      return uncovered && y - 16 >= top && y + 16 <= innerHeight - bottom;
    };
    const front = document.querySelector('[role=dialog]') ?? document;
    return [
      ...front.querySelectorAll(
        'button, input, select, [role=tab], [role=radio], [role=checkbox], [role=switch]',
      ),
    ]
      .filter((control) => control.checkVisibility({ visibilityProperty: true }) && !isReached(control))
      .map((control) => control.ariaLabel ?? control.textContent);
  }, insets);
}
