import type { Example } from '../example';

export const PHONE: Example[] = [];
