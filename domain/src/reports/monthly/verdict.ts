import { compact } from '../../collections';
import { layoffBefore } from '../findings/attendance';
import { weightTrendOf } from '../findings/body-weight';
import { weeksSeen } from '../findings/trends';
import { figure, say, sayAll, type Fact } from '../prose/fact';
import { countIn, liftName, shareOf } from '../prose/figures';
import { FACTS_IN_A_PARAGRAPH, type Passage } from '../prose/outline';
import type { Study } from '../study/study';
import { standingAs, type LiftMonth } from './standing';

const AIMS = { strength: say`strength`, hypertrophy: say`muscle gain` };
const MOST_NAMES = 3;

const shareAmong = (months: readonly LiftMonth[], some: readonly LiftMonth[]) =>
  shareOf(some.length, months.length, 'main lift');

function forGains(aim: Fact, months: readonly LiftMonth[]): Fact {
  const [rising, falling] = [standingAs(months, 'rising'), standingAs(months, 'falling')];
  if (falling.length > rising.length && 2 * falling.length >= months.length)
    return say`the program is not working for ${aim}, with ${shareAmong(months, falling)} falling`;
  if (rising.length === 0)
    return say`there is no sign yet that the program is working for ${aim}, with ${figure('coverage', 'no main lift')} rising at present`;
  const span =
    rising.some(({ isSlow }) => isSlow) &&
    say` over ${figure('span', `${weeksSeen(rising.map(({ lift }) => lift))} weeks`)}`;
  const evidence = say`with ${shareAmong(months, rising)} rising${span}`;
  if (rising.length <= falling.length) return say`results are mixed for ${aim}, ${evidence}`;
  const how = 2 * rising.length > months.length ? say`working` : say`partly working`;
  return say`the program is ${how} for ${aim}, ${evidence}`;
}

/** While losing fat, keeping strength is success. */
function forFatLoss(study: Study, months: readonly LiftMonth[]): Fact {
  const kept = standingAs(months, 'rising', 'level', 'stuck');
  const strength = say`you held your strength in ${shareAmong(months, kept)}`;
  const weight = weightTrendOf(study);
  if (!weight) return say`${strength}, but fat loss is unknown without regular weigh-ins`;
  if (weight.direction !== 'down') return say`${strength}, but body weight shows no clear fall`;
  return kept.length > standingAs(months, 'falling').length
    ? say`the program is working for fat loss: ${strength}, and body weight fell`
    : say`${strength}, while body weight fell`;
}

function exception(months: readonly LiftMonth[], standing: 'falling' | 'stuck') {
  const own = standingAs(months, standing);
  const names =
    own.length > MOST_NAMES
      ? shareAmong(months, own)
      : sayAll(own.map(({ lift }) => liftName(lift.exercise)));
  const state = standing === 'falling' ? say`falling` : say`stuck`;
  return own.length > 0 && say`${names} ${own.length > 1 ? say`are` : say`is`} ${state}`;
}

/** A verdict needs more than one session, and a third of the main lifts to go by. */
export const canJudge = ({ sessions }: Study, months: readonly LiftMonth[]) =>
  sessions.length > 1 &&
  months.length > 0 &&
  3 * standingAs(months, 'unknown').length <= 2 * months.length;

/** Whether the program works for the athlete's goal, and the exceptions. */
export function monthlyVerdict(study: Study, months: readonly LiftMonth[]): Passage {
  const { goal, sessions } = study;
  if (!canJudge(study, months)) {
    const count = countIn(sessions.length, 'session');
    return { facts: [say`it is unclear whether the program works, after ${count} this month`] };
  }
  const facts = compact([
    goal === 'fatLoss' ? forFatLoss(study, months) : forGains(AIMS[goal], months),
    exception(months, 'falling'),
    exception(months, 'stuck'),
    layoffBefore(study)?.headline?.fact,
  ]);
  return { facts: facts.slice(0, FACTS_IN_A_PARAGRAPH) };
}
