import { family } from '../family';

export const HIPS = [
  ...family('hinge', ['hamstrings', 'glutes', 'lowerBack'], {
    deadlift: ['Deadlift', 'barbell', 160, 'Conventional deadlift', 'DL'],
    'romanian-deadlift': ['Romanian deadlift', 'barbell', 122, 'RDL'],
    'dumbbell-romanian-deadlift': ['Dumbbell Romanian deadlift', 'dumbbell', 44, 'Dumbbell RDL'],
    'stiff-leg-deadlift': ['Stiff-leg deadlift', 'barbell', 118, 'SLDL', 'Straight-leg deadlift'],
    'paused-deadlift': ['Paused deadlift', 'barbell', 140],
    'deficit-deadlift': ['Deficit deadlift', 'barbell', 145],
    'snatch-grip-deadlift': ['Snatch-grip deadlift', 'barbell', 130],
    'good-morning': ['Good morning', 'barbell', 72],
    'single-leg-romanian-deadlift': [
      'Single-leg Romanian deadlift',
      'dumbbell',
      26,
      'Single-leg RDL',
    ],
    'smith-romanian-deadlift': ['Smith Romanian deadlift', 'smith', 115],
    'dumbbell-deadlift': ['Dumbbell deadlift', 'dumbbell', 48],
    'single-leg-hip-hinge': ['Single-leg hip hinge', 'bodyweight', 0],
  }),
  ...family('hinge', ['glutes', 'hamstrings', 'quads', 'lowerBack'], {
    'sumo-deadlift': ['Sumo deadlift', 'barbell', 162],
    'trap-bar-deadlift': ['Trap-bar deadlift', 'trapBar', 172],
  }),
  ...family('hinge', ['glutes', 'hamstrings', 'lowerBack'], {
    'rack-pull': ['Rack pull', 'barbell', 185, 'Block pull'],
    'cable-pull-through': ['Cable pull-through', 'cable', 62, 'Pull-through'],
    'kettlebell-swing': ['Kettlebell swing', 'kettlebell', 44],
  }),
  ...family('hipThrust', ['glutes', 'hamstrings'], {
    'hip-thrust': ['Hip thrust', 'barbell', 150],
    'machine-hip-thrust': ['Machine hip thrust', 'machine', 145, 'Glute drive'],
    'smith-hip-thrust': ['Smith hip thrust', 'smith', 145],
    'dumbbell-hip-thrust': ['Dumbbell hip thrust', 'dumbbell', 52],
    'barbell-glute-bridge': ['Barbell glute bridge', 'barbell', 140],
    'glute-bridge': ['Glute bridge', 'bodyweight', 0],
    'single-leg-glute-bridge': ['Single-leg glute bridge', 'bodyweight', 0, 'Single-leg bridge'],
    'single-leg-hip-thrust': ['Single-leg hip thrust', 'bodyweight', 0],
  }),
  ...family('hipIsolation', ['glutes'], {
    'hip-abduction': ['Hip abduction', 'machine', 95, 'Abductor'],
    'cable-glute-kickback': ['Cable glute kickback', 'cable', 28],
    'machine-glute-kickback': ['Machine glute kickback', 'machine', 58],
    'cable-hip-abduction': ['Cable hip abduction', 'cable', 17],
  }),
  ...family('hipIsolation', ['adductors'], {
    'hip-adduction': ['Hip adduction', 'machine', 100, 'Adductor'],
    'cable-hip-adduction': ['Cable hip adduction', 'cable', 20],
  }),
  ...family('olympic', ['glutes', 'quads', 'hamstrings', 'traps'], {
    'power-clean': ['Power clean', 'barbell', 88],
    'hang-clean': ['Hang clean', 'barbell', 84],
    clean: ['Clean', 'barbell', 98, 'Squat clean'],
    'clean-and-jerk': ['Clean and jerk', 'barbell', 92],
    snatch: ['Snatch', 'barbell', 72],
    'power-snatch': ['Power snatch', 'barbell', 64],
  }),
];
