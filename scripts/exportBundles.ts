// Bundles the app for Android and iOS, which catches imports that only the browser build accepts.
import { expo } from './lib/run.mjs';

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

expo(['export', '--platform', 'android', '--platform', 'ios', '--output-dir', 'build/bundles', ...bytecode]);
