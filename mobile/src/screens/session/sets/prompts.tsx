import { useState } from 'react';
import { View } from 'react-native';
import { compact } from '@tracker/domain/collections';
import { acceptSetOffer, offerAfterSet } from '@tracker/domain/session/offers/offers';
import type { SetOffer } from '@tracker/domain/session/offers/set-offer';
import { setToRate } from '@tracker/domain/session/sets/effort';
import { pendingRowsOf } from '@tracker/domain/session/sets/rows';
import { setLightDay } from '@tracker/domain/session/targets/light-day';
import { wordSetOffer } from '@tracker/domain/session/wording/wording';
import { Button, IconButton } from '@/components/controls/button';
import { Inline } from '@/components/layout/stack';
import { Text } from '@/components/text';
import type { ExerciseView } from '@/screens/session/exercise/exercise-view';
import { SwapSheet } from '@/screens/session/exercise/swap-sheet';
import { useTurns } from '@/screens/session/exercise/use-turns';
import { useRest } from '@/screens/session/rest/use-rest';
import { useSetScreenState } from '@/screens/session/screen-state';
import { useIsCramped } from '@/screens/session/use-cramped';
import { useRevise } from '@/screens/session/use-revise';
import { EffortPrompt } from './effort';

interface AskProps {
  view: ExerciseView;
  /** What `answered` remembers it by. */
  id: string;
  reason: string;
  actions: readonly { label: string; onPress: () => void }[];
  decline: string;
}

function useClose({ screenState }: ExerciseView, id: string) {
  const setScreenState = useSetScreenState(screenState.sessionId);
  return () => setScreenState({ answered: [...screenState.answered, id] });
}

function Ask({ view, id, reason, actions, decline }: AskProps) {
  const isCramped = useIsCramped();
  const close = useClose(view, id);
  return (
    <View>
      <Text aria-live="polite" variant="aside" tone="coach">
        {reason}
      </Text>
      <Inline wrap>
        {actions.map((action) => (
          <Button compact key={action.label} {...action} />
        ))}
        {isCramped ? (
          <IconButton icon="close" tone="caption" label={decline} onPress={close} />
        ) : (
          <Button compact kind="secondary" label={decline} onPress={close} />
        )}
      </Inline>
    </View>
  );
}

function OfferPrompt({ view, offer }: { view: ExerciseView; offer: SetOffer }) {
  const { performance, exercise, screenState, unit } = view;
  const revise = useRevise(screenState.sessionId);
  const rest = useRest(screenState.sessionId);
  const { goOnFrom } = useTurns(screenState.sessionId);
  const { id, entryKey } = offer.set;
  const close = useClose(view, id);
  const { accept: label, ...words } = wordSetOffer(offer, unit, exercise.loading);
  const onPress = () => {
    revise(acceptSetOffer(performance, offer));
    close();
    if (offer.kind === 'moreRest') rest.extend(id, offer.seconds);
    else if (offer.kind === 'end') goOnFrom(entryKey);
  };
  return <Ask {...{ view, id }} {...words} actions={[{ label, onPress }]} />;
}

function HurtPrompt({ view }: { view: ExerciseView }) {
  const { logged, performance } = view;
  const revise = useRevise(logged.session.id);
  const [isSwapping, setSwapping] = useState(false);
  const id = performance.entry.key;
  const close = useClose(view, id);
  const lighten = () => {
    revise(setLightDay(logged, true));
    close();
  };
  const actions = compact([
    { label: 'Swap it', onPress: () => setSwapping(true) },
    !logged.session.lightDay && { label: 'Light day', onPress: lighten },
  ]);
  return (
    <>
      <Ask {...{ view, id, actions }} reason="It hurt, so today is not judged" decline="Carry on" />
      {isSwapping && <SwapSheet view={view} onClose={() => setSwapping(false)} />}
    </>
  );
}

/** At most one question at a time, and each can be ignored. */
export function Prompt({ view }: { view: ExerciseView }) {
  const { logbook, logged, performance, screenState } = view;
  const isOpen = (id: string) => !screenState.answered.includes(id);
  const { hurt, key } = performance.entry;
  if (hurt && isOpen(key) && pendingRowsOf(performance).length > 0)
    return <HurtPrompt view={view} />;
  const offer = offerAfterSet(logbook, performance);
  if (offer && isOpen(offer.set.id)) return <OfferPrompt view={view} offer={offer} />;
  const set = setToRate(logged);
  return set ? <EffortPrompt view={view} set={set} /> : null;
}
