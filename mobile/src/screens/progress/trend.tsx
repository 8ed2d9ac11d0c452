import { addDays } from '@tracker/domain/calendar';
import { lastOf } from '@tracker/domain/collections';
import type { ChartPoint, Series } from '@tracker/domain/analysis/series';
import { formatDay, formatShortDate } from '@tracker/domain/wording/dates';
import { formatChange, formatNumber } from '@tracker/domain/wording/numbers';
import { estimateName } from '@tracker/domain/wording/records';
import type { Loading } from '@tracker/domain/schema/exercise';
import { useState } from 'react';
import { Figure } from '@/components/charts/figure';
import { LineChart, type ChartEvent } from '@/components/charts/line-chart';
import { Chips } from '@/components/controls/chips';
import { Column } from '@/components/layout/stack';
import { Span } from '@/components/text';
import { useToday } from '@/state/clock';

const RANGES = [
  { value: 91, label: '3M', spoken: '3 months' },
  { value: 182, label: '6M', spoken: '6 months' },
  { value: 365, label: '1Y', spoken: '1 year' },
  { value: Infinity, label: 'All' },
];

interface TrendProps {
  series: Series;
  events?: readonly ChartEvent[];
  /** Of the lift whose estimates it draws. */
  loading?: Loading;
  /** Unset where neither direction is progress. */
  isUpBetter?: boolean;
}

/** A range to choose, the latest figure with its change over that range, and the line. */
export function Trend({ series, events, loading = 'external', isUpBetter }: TrendProps) {
  const { name, unit, points } = series;
  const today = useToday();
  const [days, setDays] = useState(182);
  const [touched, setTouched] = useState<ChartPoint>();

  // Counted back from the last point, so that a lift given up long ago still has a line.
  const latest = lastOf(points);
  const since = latest && days < Infinity ? addDays(latest.date, -days) : '';
  const shown = points.filter(({ date }) => date >= since);
  const [first] = shown;
  if (!first || !latest) return null;

  const current = touched ?? series.current ?? latest;
  const figureName = current.set ? estimateName(current.set, loading) : name;
  const when = current === latest ? '' : ` on ${formatShortDate(current.date, today)}`;
  const change = (current.trend ?? current.value) - (first.trend ?? first.value);
  const spoken = ({ value, date }: ChartPoint) =>
    `${formatNumber(value, 2)} ${unit} on ${formatShortDate(date, today)}`;
  const caption = (
    <>
      {touched ? formatDay(touched.date, today) : figureName + when}
      {current !== first && (current.trend === undefined ? ', ' : ', trend ')}
      {current !== first && (
        <Span tone={isUpBetter && change > 0 ? 'done' : 'caption'}>{formatChange(change, 1)}</Span>
      )}
    </>
  );

  return (
    <Column gap="md">
      <Chips label="Range" options={RANGES} value={days} onChange={setDays} />
      <Figure value={current.value} decimals={2} unit={unit} caption={caption} />
      <LineChart
        label={`${name}, from ${spoken(first)} to ${spoken(latest)}`}
        points={shown}
        events={events}
        onTouch={setTouched}
      />
    </Column>
  );
}
