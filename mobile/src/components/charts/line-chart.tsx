import { dayNumber, type LocalDate } from '@tracker/domain/calendar';
import { lastOf, maxBy } from '@tracker/domain/collections';
import { formatShortDate } from '@tracker/domain/wording/dates';
import { Circle, Line, Polyline } from 'react-native-svg';
import { useToday } from '@/state/clock';
import { useTheme } from '@/theme/theme';
import { ChartFrame } from './chart-frame';
import { LINE, plotter, polylineOf } from './plot';

export interface Reading {
  date: LocalDate;
  value: number;
  /** The figure of a second, quieter line. */
  second?: number;
}

interface LineChartProps<Item extends Reading> {
  label: string;
  /** Oldest first. */
  readings: readonly Item[];
  touched: Item | undefined;
  onTouch: (reading: Item | undefined) => void;
}

const HEIGHT = 200;
const INSET = 6;
/** With so few readings a bare line would suggest more data than there is. */
const MOST_DOTTED = 5;

export function LineChart<Item extends Reading>({
  label,
  readings,
  touched,
  onTouch,
}: LineChartProps<Item>) {
  const { colors } = useTheme();
  const today = useToday();
  const [first, last] = [readings[0], lastOf(readings)];
  if (!first || !last) return null;

  const pointOf = ({ date, value }: Reading) => ({ x: dayNumber(date), y: value });
  const main = readings.map(pointOf);
  const quiet = readings.flatMap(({ date, second }) =>
    second === undefined ? [] : [pointOf({ date, value: second })],
  );
  const dotted = touched ? [touched] : readings.length <= MOST_DOTTED ? readings : [last];

  const scrub = (share: number | undefined) => {
    if (share === undefined) return onTouch(undefined);
    const day = dayNumber(first.date) * (1 - share) + dayNumber(last.date) * share;
    onTouch(maxBy(readings, ({ date }) => -Math.abs(dayNumber(date) - day)));
  };

  return (
    <ChartFrame
      label={label}
      height={HEIGHT}
      first={formatShortDate(first.date, today)}
      last={formatShortDate(last.date, today)}
      onScrub={scrub}
    >
      {(width) => {
        const plot = plotter([...main, ...quiet], { width, height: HEIGHT, inset: INSET });
        const cursor = touched && plot(pointOf(touched)).x;
        return (
          <>
            {cursor !== undefined && (
              <Line x1={cursor} x2={cursor} y2={HEIGHT} stroke={colors.hairline} />
            )}
            <Polyline
              {...LINE}
              points={polylineOf(quiet.map(plot))}
              stroke={colors.caption}
              strokeWidth={1.5}
            />
            <Polyline
              {...LINE}
              points={polylineOf(main.map(plot))}
              stroke={colors.text}
              strokeWidth={2.75}
            />
            {dotted.map((reading) => {
              const { x, y } = plot(pointOf(reading));
              return <Circle key={reading.date} cx={x} cy={y} r={5} fill={colors.text} />;
            })}
          </>
        );
      }}
    </ChartFrame>
  );
}
