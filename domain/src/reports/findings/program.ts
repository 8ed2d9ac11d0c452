import type { LiftState } from '../../coach/briefing/standing';
import type { Study } from '../study';
import { weightTrendOf } from './body';

const FEWEST_SESSIONS = 4;
/** A lift that has lost less has kept its strength: it is about one rep. */
const LEAST_LOSS = 0.03;

/** `3 of 4 main lifts are`, `all 4 main lifts are` or `your main lift is`. */
function share(part: number, whole: number) {
  if (whole === 1) return 'your main lift is';
  if (part === whole) return `${whole === 2 ? 'both' : `all ${whole}`} main lifts are`;
  return `${part} of ${whole} main lifts ${part === 1 ? 'is' : 'are'}`;
}

/** Whether the program works for the athlete's goal. Nothing while most lifts are too new or on their way back. */
export function programVerdict(study: Study) {
  const { mainLifts, goal, sessions } = study;
  if (sessions.length < FEWEST_SESSIONS) return undefined;
  const count = (...states: LiftState[]) =>
    mainLifts.filter(({ standing }) => states.includes(standing.state)).length;
  const all = mainLifts.length;
  const [rising, falling, stuck] = [count('rising'), count('falling'), count('stalled', 'plateau')];
  const isMost = (lifts: number) => 2 * lifts > all;

  const regaining = mainLifts.filter(
    ({ standing }) => standing.state === 'rising' && standing.status.stretch.formerBest,
  ).length;
  if (isMost(regaining))
    return `Strength is coming back: ${share(regaining, all)} climbing toward an earlier best`;
  if (isMost(rising)) return `Your program is working: ${share(rising, all)} rising`;
  if (all === 0 || isMost(count('unknown', 'underWay'))) return undefined;

  // A lift that holds its load, or is on a plateau, may have been getting weaker all along.
  const slipped = mainLifts
    .map(({ standing }) => standing)
    .filter(
      ({ state, status }) =>
        state === 'falling' || (state !== 'rising' && status.loss >= LEAST_LOSS),
    );
  const weaker = slipped.filter(({ status }) => status.trend?.direction === 'falling').length;
  const isCutting = goal === 'fatLoss' && weightTrendOf(study)?.direction === 'down';
  if (isCutting && isMost(weaker))
    return `Weight is down, and strength with it: ${share(weaker, all)} weaker`;
  if (isCutting)
    return isMost(all - slipped.length)
      ? 'Your program is working: weight is down, and most lifts have kept their strength'
      : undefined;
  if (isMost(stuck + falling)) {
    const state = falling === 0 ? 'stuck' : stuck === 0 ? 'falling' : 'stuck or falling';
    return `Your program needs a change: ${share(stuck + falling, all)} ${state}`;
  }
  if (isMost(weaker)) return `Strength is down: ${share(weaker, all)} weaker`;
  if (rising > 0) return `Progress is mixed: ${share(rising, all)} rising`;
  const holding = count('level') - slipped.filter(({ state }) => state === 'level').length;
  return isMost(holding) ? `Strength is steady: ${share(holding, all)} holding` : undefined;
}
