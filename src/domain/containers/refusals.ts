export type ContainersRefusal = 'nothingToRecord';
