import { isOpen } from '@tracker/domain/coach/answers';
import { advisedOffer } from '@tracker/domain/coach/decide';
import type { LiftPage } from '@tracker/domain/coach/lift-page';
import { declineLabel, offerDetail, offerLabel } from '@tracker/domain/coach/wording/offers';
import { Button } from '@/components/controls/button';
import { Answered } from '@/screens/coach/answered';
import { useAnswers, useVoice } from '@/screens/coach/use-coach';

const standingDecision = ({ advice, course }: LiftPage) => advice.decision ?? course;

export const hasChoices = (page: LiftPage) =>
  isOpen(page.advice.state) || standingDecision(page) !== undefined;

/** The answers to an open offer, or the way back from the one given. */
export function LiftChoices({ page }: { page: LiftPage }) {
  const { exercise, state, suggestion, alternative, next, status } = page.advice;
  const voice = useVoice(exercise);
  const { accept, decline } = useAnswers();
  const first = suggestion ?? alternative;
  const advised = advisedOffer(page.advice);
  const decision = standingDecision(page);
  if (!isOpen(state) || !first)
    return (
      decision && (
        <Answered
          decision={decision}
          subject={exercise.name}
          detail={offerDetail(decision.offer, voice)}
        />
      )
    );
  return (
    <>
      <Button
        kind={advised === first ? 'primary' : 'secondary'}
        label={offerLabel(first, voice)}
        onPress={() => accept(first)}
      />
      {suggestion && alternative && (
        <Button
          kind={advised === alternative ? 'primary' : 'secondary'}
          label={offerLabel(alternative, voice)}
          onPress={() => accept(alternative)}
        />
      )}
      <Button
        kind={suggestion && alternative ? 'text' : 'secondary'}
        label={declineLabel(first, voice, status.kind === 'stalled' ? next : undefined)}
        onPress={() => decline(alternative ?? first)}
      />
    </>
  );
}
