import { compact } from '../../collections';
import { listOf } from '../../wording/numbers';
import { sentenceCase } from '../../coach/wording/phrases';
import { plannedSessions } from '../findings/attendance';
import { againstGoal } from '../findings/intake';
import { liftName, shareText } from '../prose/figures';
import type { Study } from '../study/study';
import { standingAs, type LiftMonth } from './standing';

const RELIABLE_SHARE = 0.9;

function keepLifts({ goal }: Study, months: readonly LiftMonth[]) {
  const isCutting = goal === 'fatLoss';
  const kept = isCutting ? standingAs(months, 'rising', 'level') : standingAs(months, 'rising');
  const names = listOf(kept.map(({ lift }) => liftName(lift.exercise).text));
  const why = isCutting
    ? 'Holding strength is the aim while you lose fat'
    : 'Still gaining on these sets and reps';
  return kept.length > 0 && { title: `Your work on ${names}`, lines: [why] };
}

function keepAttendance(study: Study) {
  const planned = plannedSessions(study);
  const done = Math.min(planned, study.sessions.length);
  const lines = [sentenceCase(shareText(done, planned, 'planned session'))];
  return planned > 1 && done >= RELIABLE_SHARE * planned && { title: 'Your training days', lines };
}

function keepProtein(study: Study) {
  const side = againstGoal(study, 'proteinG')?.side;
  const lines = [`${side === 'near' ? 'Close to' : 'Above'} your goal on the days logged`];
  return side && side !== 'below' && { title: 'Your protein', lines };
}

export const toKeep = (study: Study, months: readonly LiftMonth[]) =>
  compact([keepLifts(study, months), keepAttendance(study), keepProtein(study)]);
