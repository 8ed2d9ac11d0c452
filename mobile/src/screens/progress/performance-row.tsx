import { bestsOf } from '@tracker/domain/analysis/bests';
import type { WordingContext } from '@tracker/domain/coach/wording/phrases';
import type { Performance } from '@tracker/domain/logbook/logbook';
import { liftedSets } from '@tracker/domain/logbook/sets';
import type { SetLog } from '@tracker/domain/schema/session';
import { wordSetAside } from '@tracker/domain/session/wording/wording';
import { formatDay } from '@tracker/domain/wording/dates';
import { formatSet, formatSets } from '@tracker/domain/wording/loads';
import { router } from 'expo-router';
import { Row } from '@/components/layout/row';
import { RecordStar } from './record-star';

/** As many letters as fit beside a date on a small phone. */
const LONGEST_VALUE = 20;

interface PerformanceRowProps {
  performance: Performance;
  context: WordingContext;
  /** The record that this lift set in the session, if it set one. */
  record?: SetLog;
}

/** One day's sets of a lift. Where they are many, the best leads and all of them stand below. */
export function PerformanceRow({ performance, context, record }: PerformanceRowProps) {
  const { unit, loading, today } = context;
  const { session, entry } = performance;
  const sets = liftedSets(performance);
  const ownRecord = sets.find((set) => set === record);
  const all = formatSets(sets, unit, loading);
  const best = all.length > LONGEST_VALUE && (ownRecord ?? bestsOf(sets, { loading })?.top);
  const value = best ? formatSet(best, unit, loading) : all;
  return (
    <Row
      title={formatDay(session.date, today)}
      value={
        ownRecord ? (
          <>
            <RecordStar /> {value}
          </>
        ) : (
          value
        )
      }
      subtitle={[wordSetAside(entry), best && all].filter(Boolean).join('. ') || undefined}
      onPress={() => router.push(`/history/${session.id}`)}
    />
  );
}
