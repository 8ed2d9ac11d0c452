import { family } from '../family';

export const CORE = family('trunk', ['core'], {
  'cable-crunch': ['Cable crunch', 'cable', 62, 'Kneeling cable crunch'],
  'hanging-leg-raise': ['Hanging leg raise', 'bodyweight', 0],
  'hanging-knee-raise': ['Hanging knee raise', 'bodyweight', 0],
  'machine-crunch': ['Machine crunch', 'machine', 75, 'Ab crunch machine'],
  'ab-wheel': ['Ab wheel', 'other', 0, 'Ab wheel rollout', 'Ab rollout'],
  'lying-leg-raise': ['Lying leg raise', 'bodyweight', 0, 'Flat leg raise'],
  'captains-chair-knee-raise': [
    'Captain’s chair knee raise',
    'other',
    0,
    'Parallel bar knee raise',
  ],
  'toes-to-bar': ['Toes to bar', 'bodyweight', 0, 'T2B'],
  crunch: ['Crunch', 'bodyweight', 0, 'Ab crunch'],
  'decline-crunch': ['Decline crunch', 'bodyweight', 0],
  'reverse-crunch': ['Reverse crunch', 'bodyweight', 0],
  'bicycle-crunch': ['Bicycle crunch', 'bodyweight', 0],
  'sit-up': ['Sit-up', 'bodyweight', 0],
  'v-up': ['V-up', 'bodyweight', 0],
  'dead-bug': ['Dead bug', 'bodyweight', 0],
  'dragon-flag': ['Dragon flag', 'bodyweight', 0],
  'russian-twist': ['Russian twist', 'bodyweight', 0],
  'cable-twist': ['Cable twist', 'cable', 32, 'Woodchop', 'Woodchopper'],
  'pallof-press': ['Pallof press', 'cable', 24],
  'side-bend': ['Side bend', 'dumbbell', 38],
});
