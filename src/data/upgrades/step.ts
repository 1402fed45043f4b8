import type { Store } from '../store';

/** Told how far the work is, from 0 to 1. Awaiting it lets the screen draw. */
export type OnProgress = (fraction: number) => Promise<void>;

/**
 * Brings one version's records up to the next, as SQL or as code. It runs on tables of the latest shape, in which
 * every field added since is empty, so the same step serves a stored ledger and a restored bundle.
 */
export type Step = string | ((store: Store, onProgress: OnProgress) => Promise<void>);
