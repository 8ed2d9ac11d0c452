import { displayOf, profileOf, rackOf } from '@tracker/domain/logbook/settings';
import { nutritionGoalOn } from '@tracker/domain/nutrition/goals';
import { sessionsLeft } from '@tracker/domain/tiers';
import { expect, it } from 'vitest';
import { display, planned, profile, session, tier, weighIn } from '../../../domain/test/builders';
import { inEachWorld, NOW } from '../../test/harness';

const TODAY = '2027-01-06';
const [header, set] = session(TODAY, [{ of: planned('back-squat'), reps: [5] }]);
const NEWER = [
  profile({ sex: 'unsaid', goal: 'endurance', equipment: ['gym', 'rings'] }),
  display({ weightUnit: 'stone' }),
  tier('platinum'),
  weighIn(TODAY, 80),
  { ...header, entries: [{ ...header.entries[0], adjustments: ['altitude', 'light'] }] },
  { ...set, kind: 'cluster' },
].map((record) => ({ ...record, updatedAt: NOW }));

inEachWorld(({ twoDevices }) => {
  it("reads a newer app's words safely, and keeps them through its own edits", async () => {
    const { phone, backend, onServer } = await twoDevices();
    const { token, userId } = JSON.parse(await phone.tokenStore.read());
    await backend.app
      .inject()
      .post('/sync')
      .headers({ authorization: `Bearer ${token}` })
      .body({ userId, records: NEWER });
    await phone.sync();

    const { logbook } = await phone.launch();
    expect([phone.phase, rackOf(logbook).bar]).toEqual(['ready', 20]);
    expect(sessionsLeft(logbook, NOW)).toBe(Infinity);
    expect(nutritionGoalOn(logbook, TODAY).kcal).toBeGreaterThan(2_000);

    const [done] = logbook.history.byExercise.get('back-squat');
    await phone.save(
      { ...displayOf(logbook), palette: 'night' },
      { ...profileOf(logbook), goal: 'fatLoss', equipment: ['dumbbells'] },
      { ...done.session, entries: [{ ...done.entry, skipped: true }] },
      { ...done.sets[0], reps: 6 },
    );
    await phone.sync();
    const held = await Promise.all(
      ['display', 'profile', 'session', 'set'].map((type) => onServer(type)),
    );
    expect(held.flat()).toMatchObject([
      { palette: 'night', weightUnit: 'stone' },
      { sex: 'unsaid', goal: 'fatLoss', equipment: ['dumbbells', 'rings'] },
      { entries: [{ skipped: true, adjustments: ['altitude', 'light'] }] },
      { reps: 6, kind: 'cluster' },
    ]);
  });
});
