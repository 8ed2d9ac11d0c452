/** How a field is written in a cell. */
export type CellKind = 'text' | 'number' | 'flag' | 'date' | 'instant';

interface SheetColumn {
  header: string;
  field: string;
  kind: CellKind;
}

/** One file of the export. What a record holds besides its columns goes into `details`, as JSON. */
export interface Sheet {
  file: string;
  /** The columns by which its header is known, whatever the file is called. */
  marks: readonly string[];
  columns: readonly SheetColumn[];
}

export const DETAILS = 'details';
/** Plain words, since a spreadsheet translates `true` and `false` when it saves. */
export const [YES, NO] = ['yes', 'no'];

const column = (header: string, kind: CellKind, field = header) => ({ header, field, kind });

/** The export's format, for writing and for reading alike. */
export const SHEETS = {
  sessions: {
    file: 'sessions.csv',
    marks: ['session_id', 'started_at'],
    columns: [
      column('session_id', 'text', 'id'),
      column('date', 'date'),
      column('workout', 'text', 'name'),
      column('status', 'text'),
      column('started_at', 'instant', 'startedAt'),
      column('ended_at', 'instant', 'endedAt'),
      column('workout_id', 'text', 'workoutId'),
      column('note', 'text'),
    ],
  },
  sets: {
    file: 'sets.csv',
    marks: ['set_id', 'exercise_id'],
    columns: [
      column('date', 'date'),
      column('workout', 'text'),
      column('exercise', 'text'),
      column('kind', 'text'),
      column('weight', 'number'),
      column('unit', 'text'),
      column('reps', 'number'),
      column('reps_left', 'number', 'repsLeft'),
      column('validated', 'flag'),
      column('weight_kg', 'number', 'weightKg'),
      column('target_weight_kg', 'number', 'targetWeightKg'),
      column('target_reps', 'number', 'targetReps'),
      column('rest_sec', 'number', 'restSec'),
      column('validated_at', 'instant', 'validatedAt'),
      column('muscle', 'text'),
      column('equipment', 'text'),
      column('loading', 'text'),
      column('set_index', 'number', 'index'),
      column('set_id', 'text', 'id'),
      column('session_id', 'text', 'sessionId'),
      column('exercise_id', 'text', 'exerciseId'),
      column('entry_key', 'text', 'entryKey'),
      column('seconds', 'number'),
      column('meters', 'number'),
      column('measure', 'text'),
      column('exercise_note', 'text', 'exerciseNote'),
    ],
  },
  weighIns: {
    file: 'weigh-ins.csv',
    marks: ['date', 'body_weight_kg'],
    columns: [
      column('date', 'date', 'id'),
      column('body_weight', 'number', 'weight'),
      column('unit', 'text'),
      column('body_weight_kg', 'number', 'weightKg'),
    ],
  },
  foodEntries: {
    file: 'food-entries.csv',
    marks: ['entry_id', 'food_id'],
    columns: [
      column('date', 'date'),
      column('meal', 'text'),
      column('food', 'text', 'name'),
      column('grams', 'number'),
      column('kcal', 'number'),
      column('protein_g', 'number', 'protein'),
      column('carbs_g', 'number', 'carbs'),
      column('fat_g', 'number', 'fat'),
      column('kcal_per_100g', 'number', 'kcal100'),
      column('protein_per_100g', 'number', 'protein100'),
      column('carbs_per_100g', 'number', 'carbs100'),
      column('fat_per_100g', 'number', 'fat100'),
      column('logged_at', 'instant', 'loggedAt'),
      column('entry_id', 'text', 'id'),
      column('food_id', 'text', 'foodId'),
    ],
  },
} satisfies Record<string, Sheet>;

/** A spreadsheet would run these as formulas. An apostrophe keeps them text, so it needs one too. */
export const NEEDS_APOSTROPHE = /^[\s=+\-@']/;
