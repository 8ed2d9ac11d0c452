import { FIRST_CURSOR } from '@tracker/domain/schema/sync';
import { z } from 'zod';

const position = z.object({
  epoch: z.string().nullable(),
  cursor: z.string(),
  /** Whether the device is still filling up, is fetching everything again, or has been up to date. */
  stage: z.enum(['first', 'again', 'complete']),
});

const stamps = z.object({
  /** The server's clock minus this device's. */
  offsetMs: z.number(),
  /** The latest timestamp that this device gave out. */
  issued: z.number(),
  /** The latest timestamp that the server is known to hold. */
  confirmed: z.number(),
});

/** What a device keeps for an account besides its records. */
export const head = z.object({ position, stamps, values: z.record(z.string(), z.unknown()) });

export type Position = z.infer<typeof position>;
export type Stamps = z.infer<typeof stamps>;
export type Head = z.infer<typeof head>;

export const FIRST_HEAD: Head = {
  position: { epoch: null, cursor: FIRST_CURSOR, stage: 'first' },
  stamps: { offsetMs: 0, issued: 0, confirmed: 0 },
  values: {},
};

export const rewound = (from: Position): Position => ({
  ...from,
  cursor: FIRST_CURSOR,
  stage: 'again',
});
