import type { Import } from '@tracker/domain/transfer/import/import';
import { matchesOf, type Choices } from '@tracker/domain/transfer/import/matches';
import { newsIn, rivalWeighIns } from '@tracker/domain/transfer/import/news';
import {
  dumbbellLiftsIn,
  pairsOf,
  perDumbbell,
  type Pairs,
} from '@tracker/domain/transfer/import/pairs';
import type { FileReading } from '@tracker/domain/transfer/reading';
import { isEmpty } from '@tracker/domain/transfer/summary';
import { SOURCE_LABELS, wordRivals } from '@tracker/domain/transfer/wording';
import { countOf } from '@tracker/domain/wording/numbers';
import { useState } from 'react';
import { Button } from '@/components/controls/button';
import { SwitchRow } from '@/components/controls/switch-row';
import { Surface } from '@/components/layout/surface';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/text';
import { useReadLogbook, useUnit } from '@/state/logbook';
import { DumbbellStep } from './dumbbell-step';
import { Findings } from './findings';
import { MatchStep } from './match-step';

interface ReviewProps {
  fileName: string;
  reading: FileReading;
  onImport: (reviewed: Import) => void;
  onBack: () => void;
}

/** What the file holds, what its exercises will count as, and what its dumbbell weights mean. */
export function Review({ fileName, reading, onImport, onBack }: ReviewProps) {
  // As it was when the file was read, so that a sync does not change the review under the finger.
  const [logbook] = useState(useReadLogbook());
  const [step, setStep] = useState<'findings' | 'matches' | 'dumbbells'>('findings');
  const [choices, setChoices] = useState<Choices>(new Map());
  const [answers, setAnswers] = useState<Pairs>(new Map());
  const [keepsWeighIns, setKeepsWeighIns] = useState(false);
  const unit = useUnit();
  const rivals = rivalWeighIns(logbook, reading);
  const matches = matchesOf(logbook, reading);
  const presumed = pairsOf(dumbbellLiftsIn(logbook, reading, matches));
  const news = newsIn(logbook, perDumbbell(reading, presumed), matches);
  const lifts = dumbbellLiftsIn(logbook, reading, matchesOf(logbook, reading, choices));
  const answered = lifts.map((lift) => ({ ...lift, isPair: answers.get(lift.id) ?? lift.isPair }));

  const count = news.sessions.length;
  const completed = news.completions.length;
  const hasNews = !isEmpty(news) || completed > 0;
  const importButton = (
    <Button
      label={count ? `Import ${countOf(count, 'session')}` : 'Import'}
      onPress={() =>
        onImport({ fileName, reading, choices, pairs: pairsOf(answered), keepsWeighIns })
      }
    />
  );
  if (step === 'dumbbells')
    return (
      <DumbbellStep
        lifts={answered}
        onAnswer={(changed) => setAnswers(new Map([...answers, ...pairsOf(changed)]))}
        onBack={() => setStep('matches')}
        footer={importButton}
      />
    );
  if (step === 'matches')
    return (
      <MatchStep
        matches={matches}
        choices={choices}
        onChoose={(foundId, id) => setChoices(new Map(choices).set(foundId, id))}
        onBack={() => setStep('findings')}
        footer={
          lifts.length ? (
            <Button label="Review dumbbells" onPress={() => setStep('dumbbells')} />
          ) : (
            importButton
          )
        }
      />
    );

  const footer =
    !hasNews && (keepsWeighIns || !rivals.length) ? (
      <Button label="Done" onPress={onBack} />
    ) : (count || news.exercises.length) && matches.length ? (
      <Button label="Review exercises" onPress={() => setStep('matches')} />
    ) : (
      importButton
    );
  return (
    <Screen
      title={SOURCE_LABELS[reading.source]}
      fact={fileName}
      back="Import"
      onBack={onBack}
      footer={footer}
    >
      {!hasNews && !rivals.length && (
        <Text tone="settled">This file has nothing new. What you changed here stays as it is.</Text>
      )}
      {completed > 0 && (
        <Text tone="settled">{`This adds timed sets, notes, supersets or exact RPE to ${countOf(completed, 'session')} imported earlier.`}</Text>
      )}
      {rivals.length > 0 && (
        <Surface>
          <SwitchRow
            title="Take the file’s weigh-ins"
            subtitle={wordRivals(rivals, unit)}
            value={!keepsWeighIns}
            onChange={(takes) => setKeepsWeighIns(!takes)}
          />
        </Surface>
      )}
      <Findings reading={reading} newSessions={count} />
    </Screen>
  );
}
