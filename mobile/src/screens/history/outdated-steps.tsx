import { exerciseOf } from '@tracker/domain/catalog/lookup';
import type { Logbook, Performance } from '@tracker/domain/logbook/logbook';
import {
  cameFrom,
  keepStep,
  outdatedSteps,
  putStepRight,
  wordOutdatedStep,
  type OutdatedStep,
} from '@tracker/domain/session/corrections/outdated-steps';
import { Button } from '@/components/controls/button';
import { Inline } from '@/components/layout/stack';
import { Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';
import { useWordingContext } from '@/screens/coach/use-coach';
import { now, useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';

function StepCard({ logbook, step }: { logbook: Logbook; step: OutdatedStep }) {
  const commit = useCommit();
  const exercise = exerciseOf(logbook, step.decision.offer.exerciseId);
  const { reason, accept, decline } = wordOutdatedStep(step, useWordingContext(exercise));
  const putRight = () => commit(putStepRight(logbook, step, now()), { undo: 'Plan corrected' });
  return (
    <Surface padded role="group" aria-label={`${exercise.name}, a step to check`}>
      <Text variant="item">{exercise.name}</Text>
      <Text aria-live="polite" variant="aside" tone="coach">
        {reason}
      </Text>
      <Inline wrap>
        <Button compact label={accept} onPress={putRight} />
        <Button
          compact
          kind="secondary"
          label={decline}
          onPress={() => commit(keepStep(logbook, step))}
        />
      </Inline>
    </Surface>
  );
}

interface OutdatedStepsProps {
  logbook: Logbook;
  /** Narrows them to those that came from these. */
  among?: readonly Performance[];
}

/** Accepted steps whose sets have been corrected since, each with the right weight on offer. */
export function OutdatedSteps({ logbook, among }: OutdatedStepsProps) {
  return outdatedSteps(logbook, useToday())
    .filter((step) => among?.some((performance) => cameFrom(step, performance)) ?? true)
    .map((step) => <StepCard key={step.decision.id} logbook={logbook} step={step} />);
}
