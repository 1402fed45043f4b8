import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { byId, openSample } from './support/app';
import { KEYBOARD_UP, outOfReach, systemBars, type Insets } from './support/layout';
import { samplePaths, showScreen } from './support/screenPaths';
import { expect, test } from './support/test';

const AXE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

const BARS = { top: 24, bottom: 48 };

async function reachFaults(page: Page, where: string, insets: Insets) {
  let missed = await outOfReach(page, insets);
  // A new size takes a few frames to settle.
  for (let tries = 0; missed.length > 0 && tries < 5; tries++) {
    await page.waitForTimeout(200);
    missed = await outOfReach(page, insets);
  }
  return missed.map((control) => `${where}: out of reach: ${control}`);
}

async function faultsOn(page: Page, where: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  const { violations, overflow } = await page.evaluate(async () => ({
    violations: (await window['axe'].run({ resultTypes: ['violations'] })).violations,
    overflow: [...document.querySelectorAll('[dir=auto], input')]
      .filter(
        (element) =>
          element.checkVisibility({ visibilityProperty: true }) &&
          element.getBoundingClientRect().right > innerWidth + 1,
      )
      .map((element) => element.textContent),
  }));
  return [
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${where}: ${id}: ${nodes[0].html.slice(0, 200)}`),
    ...overflow.map((text) => `${where}: runs off the screen: ${text}`),
  ];
}

// The dark pass also turns each screen on its side, with the keyboard up. One project is enough for that.
for (const colorScheme of ['light', 'dark'] as const) {
  test(`every screen, ${colorScheme}, opens by its path with no serious access fault, nothing cut and all in reach`, async ({
    page,
    viewport,
  }, { project }) => {
    test.setTimeout(480_000);
    const faults: string[] = [];
    const check = async (where: string) => {
      faults.push(...(await faultsOn(page, where)), ...(await reachFaults(page, where, BARS)));
      if (colorScheme === 'light' || project.name !== 'tablet') return;
      await page.setViewportSize(KEYBOARD_UP);
      await setBars({ ...BARS, bottom: 0 });
      await page.evaluate(() => new Promise(requestAnimationFrame));
      faults.push(...(await reachFaults(page, `${where} with the keyboard up`, { ...BARS, bottom: 0 })));
      await page.setViewportSize(viewport!);
      await setBars(BARS);
    };
    const setBars = await systemBars(page);
    await setBars(BARS);
    await page.emulateMedia({ colorScheme });
    await page.addInitScript(AXE);
    await page.goto('/');
    await expect(byId(page, 'station-name')).toBeVisible();
    await check('first launch');
    await openSample(page);
    const paths = await samplePaths(page);
    expect(paths.length).toBeGreaterThan(40);
    for (const path of paths) {
      await showScreen(page, path);
      await check(path);
      expect(new URL(page.url()).pathname).toBe(path);
    }
    expect(faults).toEqual([]);
  });
}
