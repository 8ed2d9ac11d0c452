import type { Series } from '@tracker/domain/analysis/series';
import { datesIn, weekdayOf, type LocalDate } from '@tracker/domain/calendar';
import { MUSCLE_LABELS } from '@tracker/domain/catalog/labels';
import { lastOf } from '@tracker/domain/collections';
import { strengthChart, weightChart } from '@tracker/domain/reports/charts';
import { wordMuscleSets } from '@tracker/domain/reports/markdown';
import type { Period } from '@tracker/domain/reports/periods';
import type { MuscleSets } from '@tracker/domain/schema/report';
import { formatDate, WEEKDAY_NAMES } from '@tracker/domain/wording/dates';
import { formatNumber } from '@tracker/domain/wording/numbers';
import { listOf } from '@tracker/domain/wording/text';
import { View } from 'react-native';
import { LineChart, type ChartEvent } from '@/components/charts/line-chart';
import { Column, Inline } from '@/components/layout/stack';
import { Text } from '@/components/text';
import { useLogbook } from '@/state/logbook';
import { makeStyles } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';

const CHART_HEIGHT = 112;

function Curve({ series, events }: { series: Series; events?: readonly ChartEvent[] }) {
  const styles = useStyles();
  const { name, unit, points } = series;
  const [first, last] = [points[0], lastOf(points)];
  if (!first || !last || first === last) return null;
  const figure = (value: number) => `${formatNumber(value, 1)} ${unit}`;
  return (
    <Column gap="xs" style={styles.curve}>
      <Inline wrap style={styles.figure}>
        <Text variant="heading">{figure(last.trend ?? (series.current ?? last).value)}</Text>
        <Text variant="aside">{last.trend === undefined ? name : 'Trend'}</Text>
      </Inline>
      <LineChart
        label={`${name}, from ${figure(first.value)} to ${figure(last.value)}`}
        points={points}
        events={events}
        height={CHART_HEIGHT}
      />
    </Column>
  );
}

export function StrengthCurve({ exerciseId, period }: { exerciseId: string; period: Period }) {
  return <Curve {...strengthChart(useLogbook(), exerciseId, period)} />;
}

export function WeightCurve({ period }: { period: Period }) {
  return <Curve series={weightChart(useLogbook(), period)} />;
}

export function DaysTrained({ dates, period }: { dates: readonly LocalDate[]; period: Period }) {
  const styles = useStyles();
  const spoken = listOf(dates.map((date) => formatDate(date, 'd MMMM')));
  return (
    <View accessible role="img" aria-label={`Trained on ${spoken}`} style={styles.calendar}>
      {WEEKDAY_NAMES.map((name) => (
        <View key={name} style={styles.cell}>
          <Text variant="axis">{name.charAt(0)}</Text>
        </View>
      ))}
      <View style={{ width: `${DAY_WIDTH * weekdayOf(period.first)}%` }} />
      {datesIn(period).map((date) => (
        <View key={date} style={styles.cell}>
          <View style={[styles.day, dates.includes(date) && styles.trained]}>
            <Text variant="label" tone={dates.includes(date) ? 'page' : 'caption'}>
              {formatDate(date, 'd')}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

/** A bar for each muscle's sets, and a tick at its usual. */
export function MuscleBars({ muscles }: { muscles: readonly MuscleSets[] }) {
  const styles = useStyles();
  const most = Math.max(1, ...muscles.flatMap(({ sets, usual = 0 }) => [sets, usual]));
  const shareOf = (sets: number) => `${(100 * sets) / most}%` as const;
  return (
    <Column gap="md">
      {muscles.map((each) => (
        <Column key={each.muscle} accessible gap="xs">
          <Inline spread>
            <Text variant="label">{MUSCLE_LABELS[each.muscle]}</Text>
            <Text variant="aside">{wordMuscleSets(each)}</Text>
          </Inline>
          <View style={styles.track}>
            <View style={[styles.bar, { width: shareOf(each.sets) }]} />
            {!!each.usual && <View style={[styles.tick, { left: shareOf(each.usual) }]} />}
          </View>
        </Column>
      ))}
    </Column>
  );
}

/** In percent, and just under a seventh so that rounding wraps no Sunday. */
const DAY_WIDTH = 14.28;

const useStyles = makeStyles((colors) => ({
  curve: { paddingBottom: space.md },
  figure: { alignItems: 'baseline' },
  calendar: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  cell: { width: `${DAY_WIDTH}%`, alignItems: 'center' },
  day: {
    minWidth: size.chip,
    minHeight: size.chip,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  trained: { backgroundColor: colors.done },
  track: { height: space.sm, borderRadius: radius.pill, backgroundColor: colors.surface },
  bar: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.text },
  tick: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 4,
    marginLeft: -3,
    borderWidth: 1,
    borderColor: colors.page,
    backgroundColor: colors.caption,
  },
}));
