import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { lastOf } from '@tracker/domain/collections';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { activeProgramOf, plannedOf, planOf } from '@tracker/domain/logbook/plan';
import { setupOf } from '@tracker/domain/prescription/setup';
import { shownBaseOf } from '@tracker/domain/prescription/weights';
import { editPlannedExercise } from '@tracker/domain/program/edit/edit-exercises';
import {
  nextStageAfter,
  partsOf,
  withOwnWeeks,
  withPart,
  withRule,
  withSetsLike,
} from '@tracker/domain/program/edit/edit-schemes';
import { RULE_LABELS } from '@tracker/domain/program/edit/rule-form';
import { baseNameOf } from '@tracker/domain/program/labels';
import type { PlannedExercise } from '@tracker/domain/schema/plan';
import { MAX_STAGES } from '@tracker/domain/schema/program';
import { formatClock } from '@tracker/domain/wording/dates';
import { formatLoad } from '@tracker/domain/wording/loads';
import { SwitchRow } from '@/components/controls/switch-row';
import { Row } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { Rows, Surface } from '@/components/layout/surface';
import { Menu } from '@/components/overlays/menu';
import { useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useLogbook } from '@/state/logbook';
import { BaseSheet } from './base-sheet';
import { RuleSheet } from './rule-sheet';
import { SchemeSection } from './scheme-section';

function Entry({ logbook, planned }: { logbook: Logbook; planned: PlannedExercise }) {
  const commit = useCommit();
  const setup = setupOf(logbook, planned.exerciseId, useToday());
  const [sheet, setSheet] = useState<'base' | 'rule' | 'copy'>();
  const close = () => setSheet(undefined);
  const save = (edited: PlannedExercise, undo?: string) =>
    commit(editPlannedExercise(logbook, planned, edited), { undo });

  const { exercise, rack } = setup;
  const program = activeProgramOf(logbook);
  const parts = partsOf(planned, program);
  const hasStages = planned.rule?.kind === 'stages';
  const last = lastOf(parts);
  const workoutName = (id: string) => logbook.tables.workout.get(id)?.name;
  const others = planOf(logbook).filter(
    (other) =>
      other.id !== planned.id && exerciseOf(logbook, other.exerciseId).measure === exercise.measure,
  );

  return (
    <Screen title={exercise.name} fact={workoutName(planned.workoutId)} back="Workout">
      <Surface>
        <Row
          chevron
          title={baseNameOf(planned, exercise.loading)}
          subtitle={`Rest ${formatClock(planned.restSec)}`}
          value={formatLoad(shownBaseOf(planned, setup), rack.id, exercise.loading)}
          onPress={() => setSheet('base')}
        />
        <Row
          chevron
          title="Progression"
          value={RULE_LABELS[planned.rule?.kind ?? 'usual'][0]}
          onPress={() => setSheet('rule')}
        />
        <SwitchRow
          title="Shared max"
          subtitle="One weight for every day of this lift"
          value={planned.sharesMax === true}
          onChange={(sharesMax) => save({ ...planned, sharesMax })}
        />
        {program.weeks.length > 1 && !hasStages && (
          <SwitchRow
            title="Sets by week"
            value={planned.weeks !== undefined}
            onChange={(differ) =>
              save(
                withOwnWeeks(planned, differ),
                differ ? undefined : 'Every week has the same sets',
              )
            }
          />
        )}
      </Surface>

      {parts.map((part, place) => (
        <SchemeSection
          key={place}
          {...{ planned, part, setup }}
          previous={parts[place - 1]}
          onChange={(scheme, undo) => save(withPart(planned, part, scheme), undo)}
        />
      ))}

      <Rows>
        {hasStages && last && parts.length < MAX_STAGES && (
          <Row
            title="Add a stage"
            onPress={() =>
              save(withPart(planned, { ...last, stage: parts.length }, nextStageAfter(last.scheme)))
            }
          />
        )}
        {others.length > 0 && (
          <Row chevron title="Copy sets from another exercise" onPress={() => setSheet('copy')} />
        )}
      </Rows>

      {sheet === 'base' && <BaseSheet logbook={logbook} planned={planned} onClose={close} />}
      {sheet === 'rule' && (
        <RuleSheet
          planned={planned}
          onSave={(rule) => save(withRule(planned, rule), 'Progression changed')}
          onClose={close}
        />
      )}
      {sheet === 'copy' && (
        <Menu
          title="Copy sets from"
          actions={others.map((other) => ({
            label: exerciseOf(logbook, other.exerciseId).name,
            subtitle: workoutName(other.workoutId),
            onPress: () => save(withSetsLike(planned, other), 'Sets copied'),
          }))}
          onClose={close}
        />
      )}
    </Screen>
  );
}

/** A plan entry from top to bottom: its weight, its rule, and its sets for each week or stage. */
export function EntryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const logbook = useLogbook();
  const planned = plannedOf(logbook, id);
  return planned ? (
    <Entry logbook={logbook} planned={planned} />
  ) : (
    <Screen title="Not in the plan" back="Workout" />
  );
}
