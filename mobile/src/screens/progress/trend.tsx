import { addDays } from '@tracker/domain/calendar';
import { lastOf } from '@tracker/domain/collections';
import { formatDay, formatShortDate } from '@tracker/domain/wording/dates';
import { formatChange, formatNumber } from '@tracker/domain/wording/numbers';
import { useState } from 'react';
import { Figure } from '@/components/charts/figure';
import { LineChart, type Reading } from '@/components/charts/line-chart';
import { Chips } from '@/components/chips';
import { Column } from '@/components/stack';
import { Span, Text } from '@/components/text';
import { useToday } from '@/state/clock';

const SPANS = [
  { value: 91, label: '3M', spoken: '3 months' },
  { value: 182, label: '6M', spoken: '6 months' },
  { value: 365, label: '1Y', spoken: '1 year' },
  { value: Infinity, label: 'All' },
];

interface NamedReading extends Reading {
  /** What this reading's figure is, where that differs from the chart's name. */
  name?: string;
}

interface TrendProps {
  name: string;
  secondName?: string;
  unit: string;
  readings: readonly NamedReading[];
  /** Unset where neither direction is progress. */
  isUpBetter?: boolean;
}

/** A range to choose, the latest figure with its change over that range, and the line. */
export function Trend({ name, secondName, unit, readings, isUpBetter }: TrendProps) {
  const today = useToday();
  const [days, setDays] = useState(182);
  const [touched, setTouched] = useState<NamedReading>();

  // Counted back from the last reading, so that a lift given up long ago still has a line.
  const latest = lastOf(readings);
  const since = latest && days < Infinity ? addDays(latest.date, -days) : '';
  const shown = readings.filter(({ date }) => date >= since);
  const [first] = shown;
  if (!first || !latest) return null;

  const current = touched ?? latest;
  const change = current.value - first.value;
  const spoken = ({ value, date }: Reading) =>
    `${formatNumber(value, 1)} ${unit} on ${formatShortDate(date, today)}`;
  const caption = (
    <>
      {touched ? formatDay(touched.date, today) : (current.name ?? name)}
      {current !== first && ', '}
      {current !== first && (
        <Span tone={isUpBetter && change > 0 ? 'done' : 'caption'}>{formatChange(change, 1)}</Span>
      )}
    </>
  );

  return (
    <Column gap="md">
      <Chips label="Range" options={SPANS} value={days} onChange={setDays} />
      <Figure value={current.value} decimals={1} unit={unit} caption={caption} />
      <LineChart
        label={`${name}, from ${spoken(first)} to ${spoken(latest)}`}
        readings={shown}
        touched={touched}
        onTouch={setTouched}
      />
      {current.second !== undefined && (
        <Text variant="axis">{`${secondName} ${formatNumber(current.second, 2)} ${unit}, the thin line`}</Text>
      )}
    </Column>
  );
}
