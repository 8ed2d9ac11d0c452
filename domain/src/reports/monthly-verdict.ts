import { countOf } from '../wording/numbers';
import { figure, say, sayAll, type Fact } from './fact';
import { liftName, shareText } from './figures';
import { layoffBefore } from './findings/attendance';
import { weightTrendOf } from './findings/body';
import { namesOf, trending, type LiftTrends } from './findings/lift-month';
import { hasStruggled, plateauIn } from './findings/obstacles';
import type { Passage } from './outline';
import { LONG_VIEW_WEEKS, type Study } from './study';

const AIMS = { strength: say`strength`, hypertrophy: say`muscle gain`, fatLoss: say`fat loss` };

const shareOf = (some: readonly LiftTrends[], { mainLifts }: Study) =>
  figure('coverage', shareText(some.length, mainLifts.length, 'main lift'));

/** Said where the last four weeks by themselves show no such thing. */
const overWeeks = (rising: readonly LiftTrends[]) =>
  rising.some(({ short }) => short?.direction !== 'rising') &&
  say` over ${figure('span', `${LONG_VIEW_WEEKS} weeks`)}`;

function forGains(study: Study, judged: readonly LiftTrends[]): Fact {
  const [rising, falling] = [trending(judged, 'rising'), trending(judged, 'falling')];
  const aim = AIMS[study.goal];
  if (falling.length > rising.length)
    return say`the program is not working for ${aim}, with ${shareOf(falling, study)} falling`;
  if (rising.length === 0)
    return say`there is no sign yet that the program is working for ${aim}, with no clear change in ${shareOf(judged, study)}`;
  if (rising.length === falling.length)
    return say`results are mixed for ${aim}, with ${shareOf(rising, study)} rising${overWeeks(rising)}`;
  const how = 2 * rising.length > judged.length ? say`working` : say`partly working`;
  return say`the program is ${how} for ${aim}, with ${shareOf(rising, study)} rising${overWeeks(rising)}`;
}

/** While losing fat, keeping strength is success. */
function forFatLoss(study: Study, judged: readonly LiftTrends[]): Fact {
  const kept = judged.filter(({ direction }) => direction !== 'falling');
  const strength = say`you held your strength in ${shareOf(kept, study)}`;
  const weight = weightTrendOf(study);
  if (!weight) return say`${strength}, but fat loss is unknown without regular weigh-ins`;
  if (weight.direction !== 'down') return say`${strength}, but body weight shows no clear fall`;
  return 2 * kept.length > judged.length
    ? say`the program is working for fat loss: ${strength}, and body weight fell`
    : say`${strength} only, while body weight fell`;
}

function exceptionTo(study: Study, trends: readonly LiftTrends[]) {
  const stuck = study.mainLifts.filter(
    (lift) => hasStruggled(study, lift) || (study.goal !== 'fatLoss' && plateauIn(study, lift)),
  );
  const falling = trending(trends, 'falling');
  if (falling.length > 0 && falling.length <= trending(trends, 'rising').length)
    return say`${namesOf(falling)} ${falling.length > 1 ? say`are` : say`is`} falling`;
  const names = sayAll(stuck.slice(0, 2).map(({ exercise }) => liftName(exercise)));
  return stuck.length > 0 && say`${names} ${stuck.length > 1 ? say`are` : say`is`} stuck`;
}

/** Whether the program works for the athlete's goal, and the main exception. */
export function monthlyVerdict(study: Study, trends: readonly LiftTrends[]): Passage {
  const judged = trends.filter(({ direction }) => direction !== undefined);
  const sessions = figure('count', countOf(study.sessions.length, 'session'));
  if (judged.length === 0 || 3 * judged.length < trends.length || study.sessions.length === 1)
    return { facts: [say`it is unclear whether the program works, after ${sessions} this month`] };
  const exception = exceptionTo(study, trends);
  const judgement = study.goal === 'fatLoss' ? forFatLoss(study, judged) : forGains(study, judged);
  const facts = [judgement, exception, layoffBefore(study)?.headline?.fact];
  return { facts: facts.flatMap((fact) => fact || []) };
}
