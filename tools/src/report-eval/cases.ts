import { addDays } from '@tracker/domain/calendar';
import { applyChanges } from '@tracker/domain/logbook/apply';
import { sessionsIn } from '@tracker/domain/logbook/sessions';
import { draftReport, type ReportDraft } from '@tracker/domain/reports/draft';
import { periodAround } from '@tracker/domain/reports/periods';
import { simulateAthlete } from '../simulate/athlete';
import { YEAR } from '../simulate/compare';
import { LIFTERS } from '../simulate/lifters';
import { chanceOf } from '../simulate/luck';
import { LABELLED_NOTES } from './notes';

const DAYS = { least: 60, more: 140 };
const FEWEST_FINDINGS = 3;

const pick = <Item>(items: readonly Item[], chance: number) =>
  items[Math.floor(chance * items.length)];

/** Weeks of the simulated lifters, each with a labelled note and a real choice of lead. */
export function weeksToEdit(count: number) {
  const drafts: ReportDraft[] = [];
  for (let seed = 1; ; seed++) {
    for (const [name, lifter] of Object.entries(LIFTERS)) {
      if (drafts.length === count) return drafts;
      const day = DAYS.least + Math.floor(DAYS.more * chanceOf(seed, name));
      const period = periodAround('week', addDays(YEAR.first, day));
      const { logbook } = simulateAthlete({
        lifter,
        seed,
        first: YEAR.first,
        last: period.last,
        unansweredFrom: period.first,
      });
      const [logged] = sessionsIn(logbook.history, period);
      const note = pick(LABELLED_NOTES, chanceOf(seed, `${name} note`))?.text;
      const noted = applyChanges(logbook, logged ? [{ ...logged.session, note }] : []);
      const draft = draftReport(noted, period, addDays(period.last, 1));
      if (draft && draft.findings.length >= FEWEST_FINDINGS) drafts.push(draft);
    }
  }
}

/** So that a model cannot score by taking the first that it is given. */
export const shuffled = (draft: ReportDraft, seed: number): ReportDraft => ({
  ...draft,
  findings: [...draft.findings].sort((a, b) => chanceOf(seed, a.kind) - chanceOf(seed, b.kind)),
});
