import { hasTargets, isSetAside, plannedIdOf } from '../../analysis/lift-day';
import { answerTo, changesIn } from '../../coach/briefing/changes';
import { compact } from '../../collections';
import type { ReportAction, ReportRow } from '../../schema/report';
import { periodBefore } from '../periods';
import { storedAdviceOf } from '../stored';
import type { Study } from '../study';
import { wordDate, wordDay } from '../wording';

const MOST_ROWS = 4;
const ANSWERS = { accepted: 'Applied', declined: 'Declined' };

/** The first full session of its lift to end after the advice came out. Advice that nothing followed has no row. */
function resultOf(study: Study, { title, aim, offer }: ReportAction, advisedAt: number) {
  const lift = study.lifts.find(({ exercise }) => exercise.id === aim?.exerciseId);
  const day = lift?.days.find((each) => {
    const { endedAt, startedAt } = each.performance.session;
    return (
      (endedAt ?? startedAt) >= advisedAt &&
      !isSetAside(each) &&
      plannedIdOf(each) === aim?.plannedId
    );
  });
  if (!lift || !day) return undefined;
  const answer = offer && answerTo(study.logbook, offer);
  const isMade = hasTargets(day) && day.verdict === 'success';
  return {
    name: title,
    lines: compact([
      offer && (answer ? ANSWERS[answer] : 'Not applied'),
      `${wordDay(day, lift.context)}${isMade ? ', every set made' : ''}`,
    ]),
    exerciseId: lift.exercise.id,
  };
}

/** The coach's changes that began or ended in the period, and then the rest of the last report's advice. */
export function followUpRows(study: Study): ReportRow[] {
  const { logbook, period } = study;
  const changes = changesIn(logbook, period).map(({ exerciseId, title, date, outcome }) => ({
    name: title,
    lines: [`Applied on ${wordDate(date, study)}`, outcome],
    exerciseId,
  }));
  const { actions, createdAt } = storedAdviceOf(logbook, periodBefore(period));
  const results = compact(actions.map((action) => resultOf(study, action, createdAt))).filter(
    ({ exerciseId }) => !changes.some((change) => change.exerciseId === exerciseId),
  );
  return [...changes, ...results].slice(0, MOST_ROWS);
}
