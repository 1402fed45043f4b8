import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, it } from 'vitest';

const FILES = readdirSync('src', { recursive: true, encoding: 'utf8' })
  .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
  .map((name) => join('src', name));

/** Imports of types alone are left out, as they are gone when the app runs. */
function importsOf(file: string): string[] {
  const found = readFileSync(file, 'utf8').matchAll(/^(?:import|export) (?!type )[^;']*? from '(\.[^']*)'/gm);
  return [...found].flatMap(([, path]) =>
    ['.ts', '.tsx', '/index.ts']
      .map((end) => join(dirname(file), path + end))
      .filter((name) => FILES.includes(name)),
  );
}

it('no file imports itself, by way of others', () => {
  const done = new Set<string>();
  const circles: string[] = [];
  const visit = (file: string, path: string[]) => {
    if (path.includes(file)) circles.push([...path.slice(path.indexOf(file)), file].join(' → '));
    else if (!done.has(file)) for (const next of importsOf(file)) visit(next, [...path, file]);
    done.add(file);
  };
  for (const file of FILES) visit(file, []);
  expect(importsOf('src/navigation/Scene.tsx')).toContain('src/features/people/index.ts');
  expect(circles).toEqual([]);
});
