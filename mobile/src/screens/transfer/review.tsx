import type { Import } from '@tracker/domain/transfer/import';
import { matchesOf, type Choices } from '@tracker/domain/transfer/matches';
import { newsIn, rivalWeighIns } from '@tracker/domain/transfer/news';
import { dumbbellLiftsIn, pairsOf, perDumbbell, type Pairs } from '@tracker/domain/transfer/pairs';
import type { Reading } from '@tracker/domain/transfer/reading';
import { isEmpty } from '@tracker/domain/transfer/summary';
import { SOURCE_LABELS, wordRivals } from '@tracker/domain/transfer/wording';
import { countOf } from '@tracker/domain/wording/numbers';
import { useMemo, useState } from 'react';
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
  reading: Reading;
  onImport: (reviewed: Import) => void;
  onBack: () => void;
}

/** What the file holds, what its exercises will count as, and what its dumbbell weights mean. */
export function Review({ fileName, reading, onImport, onBack }: ReviewProps) {
  const readLogbook = useReadLogbook();
  const [step, setStep] = useState<'findings' | 'matches' | 'dumbbells'>('findings');
  const [choices, setChoices] = useState<Choices>(new Map());
  const [answers, setAnswers] = useState<Pairs>(new Map());
  const [keepsWeighIns, setKeepsWeighIns] = useState(false);
  const unit = useUnit();
  const rivals = useMemo(() => rivalWeighIns(readLogbook(), reading), [readLogbook, reading]);
  const { news, matches } = useMemo(() => {
    const logbook = readLogbook();
    const all = matchesOf(logbook, reading);
    const presumed = pairsOf(dumbbellLiftsIn(logbook, reading, all));
    return { matches: all, news: newsIn(logbook, perDumbbell(reading, presumed), all) };
  }, [readLogbook, reading]);
  const lifts = useMemo(() => {
    const logbook = readLogbook();
    return dumbbellLiftsIn(logbook, reading, matchesOf(logbook, reading, choices));
  }, [readLogbook, reading, choices]);
  const answered = lifts.map((lift) => ({ ...lift, isPair: answers.get(lift.id) ?? lift.isPair }));

  const count = news.sessions.length;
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
    isEmpty(news) && (keepsWeighIns || !rivals.length) ? (
      <Button label="Done" onPress={onBack} />
    ) : count && matches.length ? (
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
      {isEmpty(news) && !rivals.length && (
        <Text tone="settled">This file has nothing new. What you changed here stays as it is.</Text>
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
