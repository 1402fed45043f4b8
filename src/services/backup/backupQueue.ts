import { Queue } from '../../data/queue';

/** Exports and restores share their scratch files, so one waits for another. */
export const backupQueue = new Queue();
