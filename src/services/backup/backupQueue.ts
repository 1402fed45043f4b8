import { Queue } from '../../data/queue';

/** Long work and restores share the device's space and scratch files, so one waits for another. */
export const backupQueue = new Queue();
