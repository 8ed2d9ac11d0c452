import { describe, expect, it } from 'vitest';
import { edited, lifting, logbookOf, session } from '../../../test/builders';
import { reportOn } from '../../../test/reports';
import { bench, LAST_WEEK, trainingBlock } from '../../../test/training-block';
import { acceptOffer } from './decide';
import { applyChanges } from '../../logbook/apply';
import { actionStateOf } from './action-state';

const TODAY = '2027-01-04';
const block = logbookOf(trainingBlock());
const { record, actions } = reportOn(block, 'week', LAST_WEEK);
const benchUp = actions[2];
const applied = acceptOffer(block, benchUp.offer, { at: Date.parse(TODAY), date: TODAY });
const trained = (weightKg: number) =>
  session(TODAY, [{ of: edited(bench, { weightKg }), reps: [5, 5, 4] }]);
const stateAfter = (...changes) =>
  actionStateOf(applyChanges(block, changes.flat()), benchUp, TODAY);

describe('a report’s action', () => {
  it('is open while the coach still offers it', () => {
    expect(stateAfter()).toMatchObject({
      kind: 'open',
      offer: { next: lifting({ weightKg: 105 }) },
    });
  });

  it('is outdated by an edit of the plan, its removal or a newer session', () => {
    expect(stateAfter(edited(bench, { weightKg: 95 })).kind).toBe('outdated');
    expect(stateAfter({ type: 'plannedExercise', id: bench.id, deleted: true }).kind).toBe(
      'outdated',
    );
    expect(stateAfter(trained(102.5)).kind).toBe('outdated');
  });

  it('can be undone until the plan is edited or the lift is trained', () => {
    expect(stateAfter(applied)).toMatchObject({ kind: 'answered', isUndoable: true });
    expect(stateAfter(applied, edited(bench, { weightKg: 110 }))).toMatchObject({
      isUndoable: false,
    });
    expect(stateAfter(applied, trained(105))).toMatchObject({ isUndoable: false });
  });

  it('stays as it was in a report that a newer one has overtaken', () => {
    const later = applyChanges(block, [record, ...trained(102.5)]);
    expect(reportOn(later, 'week', LAST_WEEK, '2027-01-12').actions).toEqual(actions);
  });
});
