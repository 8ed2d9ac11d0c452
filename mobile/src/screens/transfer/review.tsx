import { matchesOf, type Choices } from '@tracker/domain/transfer/matches';
import { newsIn } from '@tracker/domain/transfer/news';
import type { Reading } from '@tracker/domain/transfer/reading';
import { isEmpty } from '@tracker/domain/transfer/summary';
import { SOURCE_LABELS } from '@tracker/domain/transfer/wording';
import { countOf } from '@tracker/domain/wording/numbers';
import { useMemo, useState } from 'react';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useReadLogbook } from '@/state/logbook';
import { Findings } from './findings';
import { MatchStep } from './match-step';

interface ReviewProps {
  fileName: string;
  reading: Reading;
  onImport: (choices: Choices) => void;
  onBack: () => void;
}

/** What the file holds, then what its exercises will count as. */
export function Review({ fileName, reading, onImport, onBack }: ReviewProps) {
  const readLogbook = useReadLogbook();
  const [choices, setChoices] = useState<Choices>(new Map());
  const [isMatching, setMatching] = useState(false);
  const { news, matches } = useMemo(() => {
    const logbook = readLogbook();
    const all = matchesOf(logbook, reading);
    return { matches: all, news: newsIn(logbook, reading, all) };
  }, [readLogbook, reading]);

  const count = news.sessions.length;
  const importButton = (
    <Button
      label={count ? `Import ${countOf(count, 'session')}` : 'Import'}
      onPress={() => onImport(choices)}
    />
  );
  if (isMatching)
    return (
      <MatchStep
        matches={matches}
        choices={choices}
        onChoose={(foundId, id) => setChoices(new Map(choices).set(foundId, id))}
        onBack={() => setMatching(false)}
        footer={importButton}
      />
    );

  const footer = isEmpty(news) ? (
    <Button label="Done" onPress={onBack} />
  ) : count && matches.length ? (
    <Button label="Review exercises" onPress={() => setMatching(true)} />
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
      {isEmpty(news) && <Text tone="settled">Everything in this file is already here.</Text>}
      <Findings reading={reading} newSessions={count} />
    </Screen>
  );
}
