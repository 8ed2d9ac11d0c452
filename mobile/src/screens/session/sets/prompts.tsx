import { exerciseOf } from '@tracker/domain/catalog/lookup';
import type { SetLog } from '@tracker/domain/schema/session';
import { setToRate } from '@tracker/domain/session/hints';
import { acceptSetOffer, offerAfterSet, type SetOffer } from '@tracker/domain/session/offers';
import { isPending } from '@tracker/domain/session/rows';
import { setRepsLeft } from '@tracker/domain/session/sets';
import { wordRepsLeft, wordSetOffer } from '@tracker/domain/session/wording';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/controls/button';
import { Chips } from '@/components/controls/chips';
import { Inline } from '@/components/layout/stack';
import { Text } from '@/components/text';
import { useCommit } from '@/state/commit';
import { useSetScreenState, withoutDrafts } from '../screen-state';
import type { ExerciseView } from '../exercise/exercise-view';
import { useIsCramped } from '../use-cramped';
import { useRest } from '../rest/use-rest';
import { useTurns } from '../exercise/use-turns';

const REPS_LEFT = [0, 1, 2, 3, 4].map((value) => ({ value, label: wordRepsLeft(value) }));

function OfferPrompt({ view, offer }: { view: ExerciseView; offer: SetOffer }) {
  const { performance, exercise, screenState, rows, unit } = view;
  const commit = useCommit();
  const setScreenState = useSetScreenState(screenState.sessionId);
  const rest = useRest(screenState.sessionId);
  const { goOnFrom } = useTurns(screenState.sessionId);
  const isCramped = useIsCramped();
  const words = wordSetOffer(offer, unit, exercise.loading);

  const close = () =>
    setScreenState({ answered: [...screenState.answered.slice(-2), offer.set.id] });
  const accept = () => {
    commit(acceptSetOffer(performance, offer));
    close();
    if (offer.kind === 'moreRest') rest.extend(offer.set.id, offer.seconds);
    else if (offer.kind === 'end') goOnFrom(offer.set.entryKey);
    else setScreenState({ drafts: withoutDrafts(screenState, rows.filter(isPending)) });
  };
  return (
    <View>
      <Text aria-live="polite" variant="aside" tone="coach">
        {words.reason}
      </Text>
      <Inline wrap>
        <Button compact label={words.accept} onPress={accept} />
        {isCramped ? (
          <IconButton icon="close" tone="caption" label={words.decline} onPress={close} />
        ) : (
          <Button compact kind="secondary" label={words.decline} onPress={close} />
        )}
      </Inline>
    </View>
  );
}

function EffortPrompt({
  view: { logbook, screenState },
  set,
}: {
  view: ExerciseView;
  set: SetLog;
}) {
  const commit = useCommit();
  const setScreenState = useSetScreenState(screenState.sessionId);
  const rate = (repsLeft: number) => {
    commit(setRepsLeft(set, repsLeft));
    setScreenState({ answered: screenState.answered.filter((id) => id !== set.id) });
  };
  return (
    <View>
      <Text variant="aside" numberOfLines={1}>
        Reps left, {exerciseOf(logbook, set.exerciseId).name}
      </Text>
      <Chips label="Reps left" options={REPS_LEFT} value={set.repsLeft} onChange={rate} />
    </View>
  );
}

/** At most one question at a time, and each can be ignored. */
export function Prompt({ view }: { view: ExerciseView }) {
  const { logbook, logged, performance, screenState } = view;
  const offer = offerAfterSet(logbook, performance);
  if (offer && !screenState.answered.includes(offer.set.id))
    return <OfferPrompt view={view} offer={offer} />;
  const set = setToRate(logged);
  return set ? <EffortPrompt view={view} set={set} /> : null;
}
