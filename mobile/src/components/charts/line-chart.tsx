import { dayNumber } from '@tracker/domain/calendar';
import { lastOf, maxBy } from '@tracker/domain/collections';
import type { ChartPoint } from '@tracker/domain/analysis/series';
import { formatShortDate } from '@tracker/domain/wording/dates';
import { formatNumber } from '@tracker/domain/wording/numbers';
import { Circle, Line, Polyline } from 'react-native-svg';
import { useToday } from '@/state/clock';
import { useTheme } from '@/theme/theme';
import { ChartFrame } from './chart-frame';
import { LINE, plotter, polylineOf } from './plot';

interface LineChartProps {
  label: string;
  /** Oldest first. */
  points: readonly ChartPoint[];
  touched: ChartPoint | undefined;
  onTouch: (point: ChartPoint | undefined) => void;
}

const HEIGHT = 200;
const INSET = 6;
/** With so few points a bare line would suggest more data than there is. */
const MOST_DOTTED = 5;

const placeOf = ({ date, value }: ChartPoint) => ({ x: dayNumber(date), y: value });

/** A bold line, and under it a thin one for the top weight where the points have one. */
export function LineChart({ label, points, touched, onTouch }: LineChartProps) {
  const { colors } = useTheme();
  const today = useToday();
  const [first, last] = [points[0], lastOf(points)];
  if (!first || !last) return null;

  const bold = points.map(placeOf);
  const thin = points.flatMap(({ date, topWeight }) =>
    topWeight === undefined ? [] : placeOf({ date, value: topWeight }),
  );
  const dotted = touched ? [touched] : points.length <= MOST_DOTTED ? points : [last];
  const { topWeight } = touched ?? last;

  const pointAt = (share: number) => {
    const day = dayNumber(first.date) * (1 - share) + dayNumber(last.date) * share;
    return maxBy(points, ({ date }) => -Math.abs(dayNumber(date) - day));
  };

  return (
    <ChartFrame
      label={label}
      height={HEIGHT}
      first={formatShortDate(first.date, today)}
      last={formatShortDate(last.date, today)}
      thinLine={topWeight === undefined ? undefined : `Top weight ${formatNumber(topWeight, 2)}`}
      pointAt={pointAt}
      touched={touched}
      onTouch={onTouch}
    >
      {(width) => {
        const plot = plotter([...bold, ...thin], { width, height: HEIGHT, inset: INSET });
        const cursor = touched && plot(placeOf(touched)).x;
        return (
          <>
            {cursor !== undefined && (
              <Line x1={cursor} x2={cursor} y2={HEIGHT} stroke={colors.hairline} />
            )}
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
            {dotted.map((point) => {
              const { x, y } = plot(placeOf(point));
              return <Circle key={point.date} cx={x} cy={y} r={5} fill={colors.text} />;
            })}
          </>
        );
      }}
    </ChartFrame>
  );
}
