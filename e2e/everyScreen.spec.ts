import type { Page } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';

import { byId, openSample } from './support/app';
import { expect, test } from './support/test';

// The screen tables import React Native, which Node cannot load, so their paths are read from their text.
const PATHS = readdirSync('src/features', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('screens.ts'))
  .flatMap((file) => [...readFileSync(`src/features/${file}`, 'utf8').matchAll(/path: '([^']+)'/g)])
  .map(([, path]) => `/${path}`);
const AXE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

async function faultsOn(page: Page, where: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.evaluate(AXE);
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

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every screen, ${colorScheme}, opens by its path with no serious access fault and nothing cut`, async ({
    page,
  }) => {
    test.setTimeout(480_000);
    await page.emulateMedia({ colorScheme });
    await page.goto('/');
    await expect(byId(page, 'station-name')).toBeVisible();
    const faults = await faultsOn(page, 'first launch');
    await openSample(page);
    const runPaths: string[] = [];
    for (const index of [0, 1]) {
      await page.goto('/dashboard');
      await byId(page, 'run-progress').nth(index).click();
      await page.waitForURL(/\/runs\/\d+/);
      runPaths.push(/\/runs\/\d+/.exec(page.url())![0]);
    }
    expect(PATHS.length).toBeGreaterThan(40);
    for (const pattern of PATHS) {
      const path = pattern
        .replace('/runs/:id', runPaths[pattern.endsWith('remit') ? 0 : 1])
        .replace(':id', '1');
      await page.goto(path);
      await expect(byId(page, 'profile-pill')).toBeVisible();
      expect(new URL(page.url()).pathname).toBe(path);
      faults.push(...(await faultsOn(page, path)));
    }
    expect(faults).toEqual([]);
  });
}
