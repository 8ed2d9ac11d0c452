import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { addDays } from '@tracker/domain/calendar';
import type { Draft } from '@tracker/domain/reports/prose/outline';
import { periodAround, type Period } from '@tracker/domain/reports/periods';
import type { PeriodKind } from '@tracker/domain/schema/report';
import { draftFromLifter, draftFromLog } from '../report/drafts';
import { YEAR } from '../simulate/compare';
import { LIFTERS } from '../simulate/lifters';
import { readTidyLog } from '../tidy/read';

interface Source {
  name: string;
  draftOf(period: Period): Draft | undefined;
  /** The date that lies this share of the way through the athlete's log. */
  dateAt(share: number): string;
}

/** Each round takes every athlete once, at another point and in this order of kinds. */
const KINDS: readonly PeriodKind[] = ['week', 'month', 'week'];
const GOLDEN_RATIO = 0.618;
const DAYS_SIMULATED = 200;

const simulated = (seed: number) =>
  Object.entries(LIFTERS).map(([name, lifter]): Source => ({
    name,
    draftOf: (period) => draftFromLifter(lifter, seed, period),
    dateAt: (share) => addDays(YEAR.first, Math.floor(share * DAYS_SIMULATED)),
  }));

const logged = (folder: string) =>
  readdirSync(folder)
    .filter((name) => name.endsWith('.csv'))
    .map((name): Source => {
      const log = readTidyLog(join(folder, name));
      const dateAt = (share: number) => log[Math.floor(share * log.length)]?.date ?? YEAR.first;
      return { name, draftOf: (period) => draftFromLog(log, period), dateAt };
    });

/** Drafts from the simulated lifters, and from the tidy logs in `folder`, without end. */
export function* casesOf(seed: number, folder?: string) {
  const sources = [...simulated(seed), ...(folder ? logged(folder) : [])];
  for (let round = 0; ; round++) {
    for (const [place, { name, draftOf, dateAt }] of sources.entries()) {
      const kind = KINDS[(round + place) % KINDS.length] ?? 'week';
      const period = periodAround(kind, dateAt(((seed + round + place) * GOLDEN_RATIO) % 1));
      const draft = draftOf(period);
      if (draft) yield { name: `${name} ${kind} ${period.first}`, draft };
    }
  }
}
