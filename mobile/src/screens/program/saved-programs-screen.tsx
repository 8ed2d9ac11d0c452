import { activeProgramOf, workoutsOf } from '@tracker/domain/logbook/plan';
import {
  deleteProgram,
  removedProgramsOf,
  restoreProgram,
  savedProgramsOf,
  switchToProgram,
} from '@tracker/domain/program/edit/programs';
import type { Program } from '@tracker/domain/schema/program';
import { Button, IconButton } from '@/components/controls/button';
import { Row } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { Inline } from '@/components/layout/stack';
import { Surface } from '@/components/layout/surface';
import { goBack } from '@/components/layout/top-bar';
import { useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useLogbook } from '@/state/logbook';
import { listOf } from '@tracker/domain/wording/text';
import { DeletedItems } from './deleted-items';

export function SavedProgramsScreen() {
  const logbook = useLogbook();
  const today = useToday();
  const commit = useCommit();
  const saved = savedProgramsOf(logbook);
  const switchTo = (program: Program) => {
    if (commit(switchToProgram(logbook, program, today), { undo: `Back on ${program.name}` }))
      goBack();
  };

  return (
    <Screen
      title="Saved programs"
      fact={`You are on ${activeProgramOf(logbook).name}`}
      back="Program"
    >
      {saved.length > 0 && (
        <Surface>
          {saved.map((program) => (
            <Row
              key={program.id}
              title={program.name}
              subtitle={listOf(workoutsOf(logbook, program.id).map(({ name }) => name))}
              trailing={
                <Inline gap="xs">
                  <Button
                    compact
                    kind="secondary"
                    label="Use"
                    aria-label={`Use ${program.name}`}
                    onPress={() => switchTo(program)}
                  />
                  <IconButton
                    icon="trash-outline"
                    tone="caption"
                    label={`Delete ${program.name}`}
                    onPress={() =>
                      commit(deleteProgram(logbook, program, today), {
                        undo: `${program.name} deleted`,
                      })
                    }
                  />
                </Inline>
              }
            />
          ))}
        </Surface>
      )}
      <DeletedItems
        items={removedProgramsOf(logbook).map((program) => ({
          ...program,
          restore: () => commit(restoreProgram(program)),
        }))}
      />
    </Screen>
  );
}
