export type ReportsRefusal = 'rangeBackwards' | 'reportTooLong';
