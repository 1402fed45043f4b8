// Turns Expo's export into an app that starts early, installs, and runs with its server stopped.
import { buildSync, type Format } from 'esbuild';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { getManifest } from 'workbox-build';

import { font } from '../../src/design/tokens';

const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;
const HEAD_MARK = '<!-- page start -->';
const SQLITE_WASM = require.resolve('@journeyapps/wa-sqlite/dist/wa-sqlite.wasm');
/** The families of src/design/fonts.ts, and their files. */
const FONT_FILES = {
  [font.regular]: /\/Inter_400Regular\.\w+\.ttf$/,
  [font.semibold]: /\/Inter_600SemiBold\.\w+\.ttf$/,
  feather: /\/Feather\.\w+\.ttf$/,
};

function bundle(name: string, constants: Record<string, unknown> = {}, format: Format = 'iife'): string {
  const { outputFiles } = buildSync({
    entryPoints: [join(__dirname, '../../src/browser', name)],
    define: Object.fromEntries(Object.entries(constants).map(([key, value]) => [key, JSON.stringify(value)])),
    format,
    bundle: true,
    minify: true,
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}

function only(found: readonly string[], what: string): string {
  const [first] = found;
  if (first && found.length === 1) return first;
  throw new Error(`The browser build should have one ${what}, and has ${found.length}.`);
}

function appScript(build: string): string {
  const page = readFileSync(join(build, 'index.html'), 'utf8');
  return only(page.match(/(?<=<script src=")[^"]+\/index-\w+\.js/g) ?? [], 'launch script');
}

/** Writes a file under a name that holds its hash, and gives its address. */
function writeHashed(build: string, name: string, content: string | Buffer): string {
  const path = `/${name.replace('.', `.${createHash('md5').update(content).digest('hex')}.`)}`;
  writeFileSync(join(build, path), content);
  return path;
}

/** Has the page start its fonts and SQLite by itself, beside the app's script and not after it. */
export function writePageStart(build: string): void {
  const pagePath = join(build, 'index.html');
  const page = readFileSync(pagePath, 'utf8');
  const paths = readdirSync(build, { recursive: true, encoding: 'utf8' }).map(
    (file) => `/${file.replaceAll(sep, '/')}`,
  );
  const pathOf = (pattern: RegExp): string =>
    only(
      paths.filter((path) => pattern.test(path)),
      `file like ${pattern}`,
    );

  const faces = Object.entries(FONT_FILES).map(
    ([family, file]) => `@font-face{font-family:"${family}";src:url("${pathOf(file)}")}`,
  );
  const script = bundle('pageStart.ts', {
    APP_SCRIPT: appScript(build),
    SQLITE_PATHS: {
      worker: writeHashed(build, 'sqlite.js', bundle('sqlite/worker.ts', {}, 'esm')),
      wasm: writeHashed(build, 'wa-sqlite.wasm', readFileSync(SQLITE_WASM)),
    },
  });
  // expo-font takes the families in a style of this id as loaded, so the launch does not wait for them.
  const head = `<style id="expo-generated-fonts">${faces.join('')}</style><script>${script}</script>`;
  writeFileSync(
    pagePath,
    page.replace(HEAD_MARK, () => head),
  );
}

/** Lists every file of the build in the service worker, so it comes last. */
export async function writeServiceWorker(build: string): Promise<void> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: build,
    globPatterns: ['**/*'],
    // Workbox would leave out node_modules, under which Expo files the fonts.
    globIgnores: ['metadata.json', 'service-worker.js'],
    dontCacheBustURLsMatching: HASHED_FILE,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  writeFileSync(
    join(build, 'service-worker.js'),
    bundle('serviceWorker.ts', { BUILD_FILES: manifestEntries, APP_SCRIPT: appScript(build) }),
  );
}
