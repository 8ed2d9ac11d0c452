import { randomBytes } from 'node:crypto';

export const newEpoch = () => randomBytes(8).toString('hex');
