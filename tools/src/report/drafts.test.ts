import { addDays } from '@tracker/domain/calendar';
import { adviceNow } from '@tracker/domain/coach/offers/advice';
import { dayTargets } from '@tracker/domain/coach/targets/day-targets';
import { offerState } from '@tracker/domain/coach/offers/decide';
import { checkPassage } from '@tracker/domain/reports/check/fact-check';
import { composeReport, passagesOf } from '@tracker/domain/reports/compose';
import { draftReport } from '@tracker/domain/reports/draft';
import { periodAround } from '@tracker/domain/reports/periods';
import { briefOf } from '@tracker/domain/reports/prose/placeholders';
import { readyReport } from '@tracker/domain/reports/stored';
import { report } from '@tracker/domain/schema/report';
import { describe, expect, it } from 'vitest';
import { simulateAthlete } from '../simulate/athlete';
import { LIFTERS } from '../simulate/lifters';

const LAST = '2026-05-31';
const TODAY = addDays(LAST, 1);

describe.each(Object.entries(LIFTERS))('the reports of the %s lifter', (_, lifter) => {
  it('fit their schema, pass the fact check and advise what Today shows', () => {
    const { logbook } = simulateAthlete({
      lifter,
      seed: 1,
      first: '2026-03-02',
      last: LAST,
      dailyLife: true,
      unansweredFrom: addDays(LAST, -3),
    });
    for (const kind of ['week', 'month'] as const) {
      const period = periodAround(kind, LAST);
      const draft = draftReport(logbook, period, TODAY);
      const { text, content } = report.parse(readyReport(period, composeReport(draft), 0));
      expect(text).not.toMatch(/undefined|NaN|Infinity|[{}!]/);

      for (const brief of passagesOf(draft).map(({ facts }) => briefOf(facts)))
        expect(checkPassage(brief.lines.join(' '), brief), brief.lines.join(' ')).toMatchObject({
          isKept: true,
        });

      const actions = content.sections
        .flatMap((section) => section.actions ?? [])
        .filter(({ aim }) => aim);
      expect(actions.length).toBeLessThanOrEqual(3);
      for (const { aim, offer } of actions) {
        const planned = logbook.tables.plannedExercise.get(aim.plannedId);
        const { suggestion, alternative } = adviceNow(logbook, planned, TODAY);
        const day = dayTargets(logbook, planned.workoutId, TODAY, { coaching: true });
        if (!offer)
          expect(day.exercises.map(({ prescription }) => prescription)).toContainEqual(aim.target);
        else expect(offerState(logbook, offer, TODAY)).toBe('waiting');
        if (offer?.source.type === 'session') expect(offer).toEqual(suggestion ?? alternative);
      }
    }
  });
});
