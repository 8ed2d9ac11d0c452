import { dayNumber, isWithin, type LocalDate } from '@tracker/domain/calendar';
import { compact, lastOf, maxBy } from '@tracker/domain/collections';
import type { ChartPoint } from '@tracker/domain/analysis/series';
import { formatShortDate } from '@tracker/domain/wording/dates';
import { formatNumber } from '@tracker/domain/wording/numbers';
import { useState } from 'react';
import { Circle, Line, Path, Polyline } from 'react-native-svg';
import { useToday } from '@/state/clock';
import { useTheme } from '@/theme/theme';
import { ChartFrame } from './chart-frame';
import { Legend, Mark } from './marks';
import { dotsOf, LINE, plotter, polylineOf } from './plot';
import { LABEL_ROOM, ValueLabel } from './value-label';

/** A record is a dot on its day's point, and an intervention a dashed line through its day. */
export interface ChartEvent {
  date: LocalDate;
  kind: 'record' | 'intervention';
  /** Its name in the legend, such as `Record` or `Reset`. */
  label: string;
}

interface LineChartProps {
  label: string;
  /** Oldest first. */
  points: readonly ChartPoint[];
  /** Those outside the dates of the points are left out. */
  events?: readonly ChartEvent[];
  height?: number;
  /** For a figure above the chart that follows the finger. */
  onTouch?: (point: ChartPoint | undefined) => void;
}

const INSET = 6;
/** With so few points a bare line would suggest more data than there is. */
const MOST_DOTTED = 5;

const placeOf = (date: LocalDate, y: number) => ({ x: dayNumber(date), y });
const readingOf = ({ date, value }: ChartPoint) => placeOf(date, value);
const onLine = ({ date, value, trend = value }: ChartPoint) => placeOf(date, trend);
const nearestTo = (day: number, points: readonly ChartPoint[]) =>
  maxBy(points, ({ date }) => -Math.abs(dayNumber(date) - day));

interface DrawingProps extends Required<Pick<LineChartProps, 'points' | 'events' | 'height'>> {
  width: number;
  touched: ChartPoint | undefined;
}

function Drawing({ points, events, touched, width, height }: DrawingProps) {
  const { colors } = useTheme();
  const bold = points.map(onLine);
  const thin = points.flatMap(({ date, topWeight }) =>
    topWeight === undefined ? [] : placeOf(date, topWeight),
  );
  const faint = points.filter(({ trend }) => trend !== undefined).map(readingOf);
  const frame = { width, height, inset: INSET, headroom: LABEL_ROOM };
  const plot = plotter([...bold, ...thin, ...faint], frame);
  const cursor = touched && plot(readingOf(touched));
  const dotted = bold.length <= MOST_DOTTED ? bold : bold.slice(-1);

  const highest = maxBy(points, ({ value }) => value);
  const lowest = maxBy(points, ({ value }) => -value);
  const labelOf = (point: ChartPoint | undefined, side: 'above' | 'below') =>
    point && (
      <ValueLabel
        text={formatNumber(point.value, 2)}
        at={plot(readingOf(point))}
        side={side}
        width={width}
      />
    );

  return (
    <>
      {cursor && <Line x1={cursor.x} x2={cursor.x} y2={height} stroke={colors.hairline} />}
      <Path
        {...LINE}
        d={dotsOf(faint.map(plot))}
        stroke={colors.caption}
        strokeWidth={5}
        strokeOpacity={0.5}
      />
      <Polyline
        {...LINE}
        points={polylineOf(thin.map(plot))}
        stroke={colors.caption}
        strokeWidth={1.5}
      />
      <Polyline
        {...LINE}
        points={polylineOf(bold.map(plot))}
        stroke={colors.text}
        strokeWidth={2.75}
      />
      {(cursor ? [cursor] : dotted.map(plot)).map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={5} fill={colors.text} />
      ))}
      {events.map(({ date, kind }, index) => {
        const place = placeOf(date, nearestTo(dayNumber(date), points)?.value ?? 0);
        return <Mark key={index} kind={kind} height={height} {...plot(place)} />;
      })}
      {labelOf(touched ?? highest, 'above')}
      {!touched && lowest !== highest && labelOf(lowest, 'below')}
    </>
  );
}

/**
 * A bold line with its highest and lowest value. Points that have a trend are faint under the line
 * of that trend, and those that have a top weight get a second, thin line.
 */
export function LineChart({ label, points, events = [], height = 200, onTouch }: LineChartProps) {
  const today = useToday();
  const [touched, setTouched] = useState<ChartPoint>();
  const [first, last] = [points[0], lastOf(points)];
  if (!first || !last) return null;

  const shown = events.filter(({ date }) => isWithin(date, { first: first.date, last: last.date }));
  const { topWeight } = touched ?? last;
  const thinLine = topWeight !== undefined && {
    kind: 'thin' as const,
    label: `Top weight ${formatNumber(topWeight, 2)}`,
  };

  return (
    <ChartFrame
      label={label}
      height={height}
      first={formatShortDate(first.date, today)}
      last={formatShortDate(last.date, today)}
      legend={<Legend marks={compact([...shown, thinLine])} />}
      pointAt={(share) =>
        nearestTo(dayNumber(first.date) * (1 - share) + dayNumber(last.date) * share, points)
      }
      touched={touched}
      onTouch={(point) => {
        setTouched(point);
        onTouch?.(point);
      }}
    >
      {(width) => (
        <Drawing points={points} events={shown} touched={touched} width={width} height={height} />
      )}
    </ChartFrame>
  );
}
