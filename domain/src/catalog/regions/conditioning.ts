import { family, measuredIn } from '../family';

/** What is held, carried or kept up, and so counted in seconds or metres. */
export const CONDITIONING = [
  ...measuredIn('seconds', [
    ...family('trunk', ['core'], {
      plank: ['Plank', 'bodyweight', 0, 'Front plank', 'Low plank', 'Forearm plank'],
      'side-plank': ['Side plank', 'bodyweight', 0],
      'reverse-plank': ['Reverse plank', 'bodyweight', 0],
      'hollow-hold': ['Hollow hold', 'bodyweight', 0, 'Hollow body hold'],
      'hollow-rock': ['Hollow rock', 'bodyweight', 0],
      'l-sit': ['L-sit', 'bodyweight', 0, 'L-sit hold'],
    }),
    ...family('other', ['forearms', 'back'], {
      'dead-hang': ['Dead hang', 'bodyweight', 0, 'Deadhang', 'Bar hang'],
      'flexed-arm-hang': ['Flexed-arm hang', 'bodyweight', 0],
    }),
    ...family('other', ['forearms'], { 'plate-pinch': ['Plate pinch', 'other', 16] }),
    ...family('other', ['quads'], { 'wall-sit': ['Wall sit', 'bodyweight', 0] }),
    ...family('other', ['adductors', 'core'], {
      'copenhagen-plank': ['Copenhagen plank', 'bodyweight', 0],
    }),
    ...family('other', ['shoulders', 'core'], {
      'handstand-hold': ['Handstand hold', 'bodyweight', 0, 'Handstand'],
    }),
    ...family('cardio', ['other'], {
      treadmill: [
        'Treadmill',
        'machine',
        0,
        'Treadmill running',
        'Treadmill run',
        'Treadmill walking',
      ],
      running: ['Running', 'bodyweight', 0, 'Run', 'Outdoor running', 'Jogging'],
      walking: ['Walking', 'bodyweight', 0, 'Walk'],
      hiking: ['Hiking', 'bodyweight', 0, 'Hike'],
      cycling: ['Cycling', 'other', 0, 'Bike', 'Outdoor cycling'],
      'stationary-bike': [
        'Stationary bike',
        'machine',
        0,
        'Indoor cycling',
        'Spinning',
        'Exercise bike',
      ],
      'air-bike': ['Air bike', 'machine', 0, 'Assault bike'],
      'rowing-machine': ['Rowing machine', 'machine', 0, 'Rowing', 'Rower', 'Erg'],
      'ski-erg': ['Ski erg', 'machine', 0],
      elliptical: [
        'Elliptical',
        'machine',
        0,
        'Elliptical machine',
        'Elliptical trainer',
        'Cross trainer',
      ],
      'stair-climber': [
        'Stair climber',
        'machine',
        0,
        'Stair machine',
        'Stair master',
        'Stairmaster',
      ],
      swimming: ['Swimming', 'bodyweight', 0, 'Swim'],
      'jump-rope': ['Jump rope', 'other', 0, 'Skipping'],
      'battle-ropes': ['Battle ropes', 'other', 0],
    }),
    ...family('other', ['other'], {
      stretching: ['Stretching', 'bodyweight', 0],
      yoga: ['Yoga', 'bodyweight', 0],
    }),
  ]),
  ...measuredIn('meters', [
    ...family('carry', ['forearms', 'traps', 'core'], {
      'farmers-walk': ['Farmer’s walk', 'dumbbell', 40, 'Farmer’s carry'],
      'kettlebell-farmers-walk': [
        'Kettlebell farmer’s walk',
        'kettlebell',
        36,
        'KB farmer’s carry',
      ],
      'trap-bar-carry': ['Trap-bar carry', 'trapBar', 100, 'Trap-bar farmer’s walk'],
    }),
    ...family('carry', ['core', 'forearms', 'traps'], {
      'suitcase-carry': ['Suitcase carry', 'dumbbell', 36],
      'overhead-carry': ['Overhead carry', 'dumbbell', 20, 'Waiter’s walk'],
      'sandbag-carry': ['Sandbag carry', 'other', 55],
      'yoke-walk': ['Yoke walk', 'other', 150, 'Yoke carry'],
    }),
    ...family('other', ['quads', 'glutes', 'calves'], {
      'sled-push': ['Sled push', 'other', 90, 'Prowler push'],
      'sled-pull': ['Sled pull', 'other', 70, 'Sled drag'],
    }),
  ]),
];
