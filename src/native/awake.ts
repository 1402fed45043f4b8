import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

let lastTag = 0;

/** Keeps the screen on while the work runs. The work goes on if the system refuses, as a browser's hidden tab does. */
export async function whileAwake<T>(work: () => Promise<T>): Promise<T> {
  const tag = `work-${++lastTag}`;
  const awake = activateKeepAwakeAsync(tag);
  awake.catch(() => undefined);
  try {
    return await work();
  } finally {
    awake.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }
}

/**
 * Lets the screen draw and taps arrive, which on Hermes takes a timer. Timers stop while the app is not active, and
 * there is then nothing to draw, so none is awaited.
 */
export function letScreenDraw(): Promise<void> {
  if (AppState.currentState === 'background' || AppState.currentState === 'inactive')
    return Promise.resolve();
  return new Promise((resolve) => {
    const done = (): void => {
      clearTimeout(timer);
      leaving.remove();
      resolve();
    };
    const timer = setTimeout(done, 0);
    const leaving = AppState.addEventListener('change', done);
  });
}
