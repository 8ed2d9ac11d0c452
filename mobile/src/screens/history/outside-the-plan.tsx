import { useState } from 'react';
import type { Logbook, LoggedSession } from '@tracker/domain/logbook/logbook';
import { canSaveAsWorkout, countAs, workoutToCountAs } from '@tracker/domain/session/unplanned';
import { SwitchRow } from '@/components/controls/switch-row';
import { Row } from '@/components/layout/row';
import { Surface } from '@/components/layout/surface';
import { useCommit } from '@/state/commit';
import { SaveAsWorkout } from './save-as-workout';

/** What a session without a plan can become: the day's workout, or a workout of its own. */
export function OutsideThePlan({ logbook, logged }: { logbook: Logbook; logged: LoggedSession }) {
  const commit = useCommit();
  const [isSaving, setSaving] = useState(false);
  const { session } = logged;
  const workout = workoutToCountAs(logbook, session);
  const maySave = session.unplanned && canSaveAsWorkout(logbook, logged);
  if (!workout && !maySave) return null;
  return (
    <>
      <Surface>
        {workout && (
          <SwitchRow
            title={`Count it as ${workout.name}`}
            subtitle={
              session.workoutId ? 'Its weights stay as they are' : 'Otherwise that is still due'
            }
            value={session.workoutId !== undefined}
            onChange={(counts) =>
              commit(countAs(logbook, session, counts ? workout.id : undefined))
            }
          />
        )}
        {maySave && <Row chevron title="Save as a workout" onPress={() => setSaving(true)} />}
      </Surface>
      {isSaving && <SaveAsWorkout logged={logged} onClose={() => setSaving(false)} />}
    </>
  );
}
