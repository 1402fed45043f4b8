import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/**
 * Runs a Node program in the project's folder. If it fails, this process ends with its status.
 * @param {string[]} args
 * @param {Record<string, string>} [env]
 */
export function node(args, env = {}) {
  const { status } = spawnSync(process.execPath, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

/**
 * Runs the npm that started this script, which needs no shell on any system.
 * @param {...string} args
 */
export function npm(...args) {
  const program = process.env.npm_execpath;
  if (!program) throw new Error('Start this script through npm. See "scripts" in package.json.');
  node([program, ...args]);
}

/**
 * Runs Expo's command line with its account look-ups and telemetry off.
 * @param {string[]} args
 * @param {Record<string, string>} [env]
 */
export function expo(args, env = {}) {
  node(['node_modules/expo/bin/cli', ...args], { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env });
}
