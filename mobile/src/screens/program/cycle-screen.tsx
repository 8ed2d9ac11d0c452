import { useState } from 'react';
import { compact } from '@tracker/domain/collections';
import { cycleOf } from '@tracker/domain/program/cycle';
import {
  addWeek,
  duplicateWeek,
  removeWeek,
  setDeloadWeek,
} from '@tracker/domain/program/edit/edit-weeks';
import { renameProgram, setCadence } from '@tracker/domain/program/edit/programs';
import { goToWeek } from '@tracker/domain/program/schedule/moves';
import { programPlaceOn, isCountingDown } from '@tracker/domain/program/schedule/place';
import { wordRound } from '@tracker/domain/program/schedule/wording';
import { CADENCES, MAX_WEEKS } from '@tracker/domain/schema/program';
import type { Change } from '@tracker/domain/schema/records';
import { formatShortDate } from '@tracker/domain/wording/dates';
import { Button } from '@/components/controls/button';
import { Chips } from '@/components/controls/chips';
import { optionsOf } from '@/components/controls/options';
import { Field } from '@/components/forms/field';
import { Screen } from '@/components/layout/screen';
import { MenuButton, type MenuAction } from '@/components/overlays/menu';
import { now, useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useLogbook } from '@/state/logbook';
import { WeekChips, WeekWorkouts } from './cycle-week';
import { NameSheet } from './name-sheet';

const CADENCE_OPTIONS = optionsOf(CADENCES, { weekdays: 'On weekdays', inOrder: 'In order' });

/** The active program's weeks: to look over, to edit, and to move between. */
export function CycleScreen() {
  const logbook = useLogbook();
  const today = useToday();
  const commit = useCommit();
  const { program, round } = programPlaceOn(logbook, today);
  const [chosen, setChosen] = useState(round.week);
  const [isRenaming, setRenaming] = useState(false);
  const cycle = cycleOf(logbook, program, today);
  const week = Math.min(chosen, cycle.length - 1);
  const isDeload = cycle[week]?.isDeload;
  const isFull = cycle.length >= MAX_WEEKS;
  const testOn = isCountingDown(program, today) ? program.testOn : undefined;
  const grow = (changes: Change[], shown: number) => commit(changes) && setChosen(shown);

  const actions: MenuAction[] = [
    { label: 'Rename', icon: 'pencil-outline', onPress: () => setRenaming(true) },
    {
      label: 'Add a week',
      icon: 'add',
      disabled: isFull,
      onPress: () => grow(addWeek(logbook), cycle.length),
    },
    {
      label: `Duplicate week ${week + 1}`,
      icon: 'copy-outline',
      disabled: isFull,
      onPress: () => grow(duplicateWeek(logbook, week), week + 1),
    },
    {
      label: `Make week ${week + 1} ${isDeload ? 'a full week' : 'a deload'}`,
      icon: 'battery-half-outline',
      disabled: cycle.length === 1,
      onPress: () => commit(setDeloadWeek(logbook, week, !isDeload)),
    },
    {
      label: `Remove week ${week + 1}`,
      icon: 'trash-outline',
      destructive: true,
      disabled: cycle.length === 1,
      onPress: () => commit(removeWeek(logbook, week), { undo: `Week ${week + 1} removed` }),
    },
  ];
  const go = () => commit(goToWeek(logbook, week, now()), { undo: `Week ${week + 1} is next` });

  return (
    <Screen
      title={program.name}
      fact={
        compact([
          wordRound(logbook, round),
          testOn && `test on ${formatShortDate(testOn, today)}`,
        ]).join(', ') || 'One week, repeated'
      }
      back="Program"
      action={<MenuButton title={program.name} actions={actions} />}
      footer={
        cycle.length > 1 &&
        !testOn && (
          <Button
            label={week === round.week ? `Start week ${week + 1} again` : `Go to week ${week + 1}`}
            onPress={go}
          />
        )
      }
    >
      {!testOn && (
        <Field
          label="Workouts follow"
          hint={
            program.cadence === 'inOrder'
              ? 'A missed day moves the rest along'
              : 'Each has its own days'
          }
        >
          <Chips
            fill
            label="Workouts follow"
            options={CADENCE_OPTIONS}
            value={program.cadence}
            onChange={(cadence) => commit(setCadence(logbook, cadence, today))}
          />
        </Field>
      )}
      <WeekChips cycle={cycle} value={week} onChange={setChosen} />
      <WeekWorkouts week={cycle[week]} />
      {isRenaming && (
        <NameSheet
          of="program"
          name={program.name}
          onSave={(name) => commit(renameProgram(program, name))}
          onClose={() => setRenaming(false)}
        />
      )}
    </Screen>
  );
}
