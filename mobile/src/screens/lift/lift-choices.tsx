import { awaitsAnswer } from '@tracker/domain/coach/offers/answers';
import { advisedOffer } from '@tracker/domain/coach/offers/decide';
import type { LiftPage } from '@tracker/domain/coach/offers/lift-page';
import { declineLabel, offerDetail, offerLabel } from '@tracker/domain/coach/wording/offers';
import { Button } from '@/components/controls/button';
import { Answered } from '@/screens/coach/answered';
import { useAnswers, useWordingContext } from '@/screens/coach/use-coach';

const standingDecision = ({ advice, course }: LiftPage) => advice.decision ?? course;

export const hasChoices = (page: LiftPage) =>
  awaitsAnswer(page.advice.state) || standingDecision(page) !== undefined;

/** The answers to an open offer, or the way back from the one given. */
export function LiftChoices({ page }: { page: LiftPage }) {
  const { exercise, state, suggestion, alternative, next, status } = page.advice;
  const context = useWordingContext(exercise);
  const { accept, decline } = useAnswers();
  const first = suggestion ?? alternative;
  const advised = advisedOffer(page.advice);
  const decision = standingDecision(page);
  if (!awaitsAnswer(state) || !first)
    return (
      decision && (
        <Answered
          decision={decision}
          subject={exercise.name}
          detail={offerDetail(decision.offer, context)}
        />
      )
    );
  return (
    <>
      <Button
        kind={advised === first ? 'primary' : 'secondary'}
        label={offerLabel(first, context)}
        onPress={() => accept(first)}
      />
      {suggestion && alternative && (
        <Button
          kind={advised === alternative ? 'primary' : 'secondary'}
          label={offerLabel(alternative, context)}
          onPress={() => accept(alternative)}
        />
      )}
      <Button
        kind={suggestion && alternative ? 'text' : 'secondary'}
        label={declineLabel(first, context, status.kind === 'stalled' ? next : undefined)}
        onPress={() => decline(alternative ?? first)}
      />
    </>
  );
}
