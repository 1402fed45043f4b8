import type { Page } from '@playwright/test';

/** The showing texts that are clipped, run off the screen, or break in the middle of a word. */
export function cutTexts(page: Page) {
  return page.evaluate(() => {
    const isShowing = (element: Element) => element.checkVisibility({ visibilityProperty: true });
    const boxesOf = (text: Text, from = 0, to = text.length) => {
      const range = new Range();
      range.setStart(text, from);
      range.setEnd(text, to);
      return [...range.getClientRects()].filter(({ width }) => width > 0);
    };
    const isClipped = (text: Text) => {
      const boxes = boxesOf(text);
      let scrolls = false;
      for (let holder = text.parentElement; holder; holder = holder.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(holder);
        if (/auto|scroll/.test(overflowX)) return false;
        scrolls ||= /auto|scroll/.test(overflowY);
        if (overflowX === 'visible') continue;
        const { left, right, bottom } = holder.getBoundingClientRect();
        // A line's trailing space hangs outside its box.
        if (boxes.some((box) => box.left < left - 1 || box.right > right + 5)) return true;
        if (!scrolls && boxes.some((box) => box.top + box.height / 2 > bottom)) return true;
      }
      return boxes.some((box) => box.right > innerWidth + 1);
    };
    const breaksAWord = (text: Text) =>
      [...text.data.matchAll(/[\p{L}\d₱.,]+/gu)].some(
        ({ 0: word, index }) => boxesOf(text, index, index + word.length).length > 1,
      );
    const pen = document.createElement('canvas').getContext('2d')!;
    const hidesItsPrompt = (input: HTMLInputElement) => {
      const { font, paddingLeft, paddingRight } = getComputedStyle(input);
      pen.font = font;
      const room = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
      return pen.measureText(input.placeholder).width > room + 1;
    };

    const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] *')]
      .filter(isShowing)
      .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text));
    return [
      ...texts.filter((text) => isClipped(text) || breaksAWord(text)).map(({ data }) => data),
      ...[...document.querySelectorAll('input')]
        .filter((input) => isShowing(input) && input.placeholder && hidesItsPrompt(input))
        .map(({ placeholder }) => placeholder),
    ];
  });
}
