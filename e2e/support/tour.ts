import { addDays } from '@tracker/domain/calendar';
import { edited, planned, session } from '../../domain/test/builders';
import { answerFitness } from './fitness';
import { mondayAthlete } from './plans';
import { expect, openTab, TODAY } from './test';
import { button, finishWorkout, liftEverything, startWorkout, validateSet } from './training';

const squat = planned('back-squat');
const press = planned('overhead-press', { weightKg: 60 });
const weeksAgo = (weeks) => addDays(TODAY, -7 * weeks);

/** Something for every screen to show: a lift that rises, one that has stalled, and a meal. */
export const TOUR_RECORDS = [
  ...mondayAthlete('elite', [squat, press], weeksAgo(4)),
  ...[3, 2, 1].flatMap((weeks) =>
    session(weeksAgo(weeks), [
      { of: edited(squat, { weightKg: 102.5 - 2.5 * weeks }), reps: [5, 5, 5] },
      { of: press, reps: [5, 4, 3] },
    ]),
  ),
  {
    type: 'foodEntry',
    id: `${TODAY}/1`,
    meal: 'lunch',
    foodId: 'rice',
    name: 'Rice',
    kcal100: 130,
    protein100: 3,
    carbs100: 28,
    fat100: 0,
    grams: 250,
    loggedAt: 0,
  },
];

/** The ways of moving about, each of which calls `look` with the name of where it arrives. */
function walker(page, look) {
  const open = async (name, target) => {
    await button(page, target).first().click();
    await look(name);
  };
  return {
    open,
    tab: async (name) => {
      await openTab(page, name);
      await look(name);
    },
    sheet: async (name, target) => {
      await open(name, target);
      await button(page, 'Close').click();
    },
    visit: async (name, target) => {
      await open(name, target);
      await button(page, /^(Back|Not now)/).click();
    },
  };
}

/** Between them the tours pass every screen behind the sign-in. Each starts on Today. */
export const TOURS = {
  async training(page, look) {
    const { sheet, visit } = walker(page, look);
    await look('Today');
    await sheet('Suggestions', /suggestions waiting/);
    await sheet('Change today', 'Change today');
    await visit('Lift', /^Overhead press/);
    await answerFitness(page, { Sleep: 4, Soreness: 2, Energy: 5 });
    await look('Fitness of the Day');
    await startWorkout(page);
    await validateSet(page);
    await look('Session');
    await sheet('Swap', 'Swap');
    await sheet('Session menu', 'More');
    await liftEverything(page);
    await finishWorkout(page);
    await look('Summary');
  },

  async library(page, look) {
    const { tab, open, sheet } = walker(page, look);
    await tab('Program');
    await open('Library', 'Program library');
    await open('Start a program', /^GZCLP/);
    await open('Today in a program', 'Start this program');
    await tab('Program');
    await open('Workout of a program', /^Squat and bench Squat/);
    await open('Set by set', /^Squat/);
    await sheet('Progression', /^Progression/);
    await sheet('Sets', /^4 × 3/);
  },

  async planning(page, look) {
    const { tab, open, sheet, visit } = walker(page, look);
    await tab('Settings');
    for (const name of [
      'Profile',
      'Bar and plates',
      'Custom exercises',
      'Reminder',
      'Sync',
      'Import history',
      'Export data',
      'Subscription',
    ]) {
      await visit(name, new RegExp(`^${name}`));
    }
    await sheet('Delete account', /^Delete account/);
    await tab('Program');
    await visit('Weeks', 'Weeks and order');
    await open('Workout editor', /^Monday.*Squat/);
    await sheet('Targets', /^Squat/);
    await open('Exercise picker', 'Add exercise');
  },

  async reviewing(page, look) {
    const { tab, open, sheet, visit } = walker(page, look);
    await openTab(page, 'Progress');
    await look('Records');
    await visit('Curve', /^Squat/);
    await tab('History');
    await sheet('An earlier day', 'Log an earlier day');
    await visit('Session detail', /^Workout/);
    await tab('Weight');
    await sheet('Weigh-in', 'Add weigh-in');
    await openTab(page, 'Reports');
    await expect(button(page, /^28 Dec/)).toBeVisible();
    await look('Reports');
    await visit('Report', /^28 Dec/);
    await tab('Nutrition');
    await open('Food search', 'Add food to lunch');
    await open('Create food', 'Create food');
  },
};
