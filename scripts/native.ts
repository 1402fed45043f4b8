// Writes android/ or ios/ afresh, and for a development build also compiles and launches it.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expo, ROOT } from './lib/run.mjs';

const [variant = '', platform = '', ...options] = process.argv.slice(2);
const env = { WATER_STATION_VARIANT: variant };

// Prebuild copies expo, react and react-native into "dependencies", where they would add hundreds of
// megabytes to every install of the packed browser app.
const manifestPath = join(ROOT, 'package.json');
const manifest = readFileSync(manifestPath);
const restoreManifest = (): void => writeFileSync(manifestPath, manifest);

process.on('exit', restoreManifest);
// Always --clean: a folder left by the other variant has the wrong id and permissions.
expo(['prebuild', '--clean', '--no-install', '--platform', platform], env);
process.off('exit', restoreManifest);
restoreManifest();

if (variant === 'development') expo([`run:${platform}`, ...options], env);
