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
import { useMove, withoutDrafts } from '../place';
import type { Stage } from './stage';
import { useIsCramped } from '../use-cramped';
import { useRest } from '../rest/use-rest';
import { useTurns } from '../exercise/use-turns';

const REPS_LEFT = [0, 1, 2, 3, 4].map((value) => ({ value, label: wordRepsLeft(value) }));

function OfferPrompt({ stage, offer }: { stage: Stage; offer: SetOffer }) {
  const { performance, exercise, place, rows, unit } = stage;
  const commit = useCommit();
  const move = useMove(place.sessionId);
  const rest = useRest(place.sessionId);
  const { goOnFrom } = useTurns(place.sessionId);
  const isCramped = useIsCramped();
  const words = wordSetOffer(offer, unit, exercise.loading);

  const close = () => move({ answered: [...place.answered.slice(-2), offer.set.id] });
  const accept = () => {
    commit(acceptSetOffer(performance, offer));
    close();
    if (offer.kind === 'moreRest') rest.extend(offer.set.id, offer.seconds);
    else if (offer.kind === 'end') goOnFrom(offer.set.entryKey);
    else move({ drafts: withoutDrafts(place, rows.filter(isPending)) });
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

function EffortPrompt({ stage: { logbook, place }, set }: { stage: Stage; set: SetLog }) {
  const commit = useCommit();
  const move = useMove(place.sessionId);
  const rate = (repsLeft: number) => {
    commit(setRepsLeft(set, repsLeft));
    move({ answered: place.answered.filter((id) => id !== set.id) });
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
export function Prompt({ stage }: { stage: Stage }) {
  const { logbook, logged, performance, place } = stage;
  const offer = offerAfterSet(logbook, performance);
  if (offer && !place.answered.includes(offer.set.id))
    return <OfferPrompt stage={stage} offer={offer} />;
  const set = setToRate(logged);
  return set ? <EffortPrompt stage={stage} set={set} /> : null;
}
