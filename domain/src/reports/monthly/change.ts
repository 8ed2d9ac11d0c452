import { isWithin, mondayOf, weekOf } from '../../calendar';
import { sentenceCase } from '../../coach/wording/phrases';
import { compact, groupBy } from '../../collections';
import { plannedDaysIn } from '../../program/schedule/streak';
import type { ReportAction } from '../../schema/report';
import { countOf } from '../../wording/numbers';
import { plannedSessions } from '../findings/attendance';
import { weightTrendOf } from '../findings/body-weight';
import { againstGoal } from '../findings/intake';
import { struggleOf } from '../findings/misses';
import { plateauIn } from '../findings/stalls';
import { trendText, weeksSeen } from '../findings/trends';
import { liftName, shareText } from '../prose/figures';
import { statusesOf, type LiftStudy, type Study } from '../study/study';
import { standingAs, type LiftMonth } from './standing';
import type { Imbalance } from './volume';

const MOST = { changes: 5, reviews: 2 };
const SHAKY_SHARE = 0.7;
const FEWEST_SHORT_WEEKS = 2;

/** Weeks that were begun and not seen through. A week away says nothing about the schedule. */
function shortWeeks({ logbook, period, sessions }: Study) {
  const weeks = [...groupBy(sessions, ({ session }) => mondayOf(session.date))];
  return weeks.filter(([monday, own]) => {
    const week = weekOf(monday);
    const isWhole = isWithin(week.first, period) && isWithin(week.last, period);
    return isWhole && own.length < plannedDaysIn(logbook, week);
  });
}

function changeDays(study: Study) {
  const [done, planned] = [study.sessions.length, plannedSessions(study)];
  const lines = [
    `${planned - done} planned sessions went undone`,
    'A week that you can keep is easier to progress on',
  ];
  const isShaky = done < SHAKY_SHARE * planned && shortWeeks(study).length >= FEWEST_SHORT_WEEKS;
  return isShaky && { title: 'Plan fewer training days', lines };
}

function changeProtein(study: Study) {
  const protein = againstGoal(study, 'proteinG');
  if (protein?.side !== 'below') return undefined;
  return { title: 'Eat more protein', lines: [`${protein.gap} more a day reaches your goal`] };
}

/** Only where the scale and the food log point the same way. */
function changeIntake(study: Study) {
  const [kcal, weight] = [againstGoal(study, 'kcal'), weightTrendOf(study)];
  if (!kcal || !weight || kcal.side === 'near') return undefined;
  const isOver = kcal.side === 'above';
  const isOffCourse = isOver
    ? study.goal === 'fatLoss' && weight.direction !== 'down'
    : study.goal !== 'fatLoss' && weight.direction === 'down';
  const lines = [`${kcal.gap} ${isOver ? 'less' : 'more'} a day reaches your goal`];
  return isOffCourse && { title: 'Eat closer to your goal', lines };
}

/** What is wrong with a lift, and the usual remedy. */
function faultOf(lift: LiftStudy, month?: LiftMonth) {
  const struggle = struggleOf(lift);
  if (struggle)
    return [
      `Fell short in ${shareText(struggle.misses, struggle.sessions, 'session')}`,
      'Rest in full, and go no higher until every set is made',
    ];
  if (month?.standing === 'falling' && month.long?.direction === 'falling')
    return [
      `${sentenceCase(trendText(month.long))} in ${weeksSeen([lift])} weeks`,
      'Train it early in its workout, and to a fixed target',
    ];
  const plateau = month && plateauIn(lift);
  return (
    plateau && [
      `No new best in ${countOf(plateau.sessions, 'session')}`,
      'Try more weekly sets, or another rep range',
    ]
  );
}

/** Lifts in trouble for which the coach has no change waiting or under way, main lifts first. */
function reviews(study: Study, months: readonly LiftMonth[], offers: readonly ReportAction[]) {
  const isInHand = (lift: LiftStudy) =>
    offers.some(
      ({ offer }) => offer?.kind === 'deload' || offer?.exerciseId === lift.exercise.id,
    ) || statusesOf(lift).some(({ kind }) => kind === 'rebuilding');
  const review = (lift: LiftStudy, month?: LiftMonth) => {
    const lines = faultOf(lift, month);
    return lines && !isInHand(lift) && { title: `Review ${liftName(lift.exercise).text}`, lines };
  };
  return compact([
    ...standingAs(months, 'falling', 'stuck').map((month) => review(month.lift, month)),
    ...study.lifts.map((lift) => !study.mainLifts.includes(lift) && review(lift)),
  ]).slice(0, MOST.reviews);
}

/** The coach's offers, then what no tap can change. */
export function toChange(
  study: Study,
  months: readonly LiftMonth[],
  offers: readonly ReportAction[],
  imbalance?: Imbalance,
) {
  const balance = imbalance &&
    !offers.some(({ lines }) => lines.includes(imbalance.reason)) && {
      title: `Add work for ${imbalance.name}`,
      lines: [imbalance.reason, `Build up to ${countOf(imbalance.wanted, 'set')} a week`],
    };
  return compact([
    ...offers,
    ...reviews(study, months, offers),
    changeDays(study),
    changeIntake(study),
    changeProtein(study),
    balance,
  ]).slice(0, MOST.changes);
}
