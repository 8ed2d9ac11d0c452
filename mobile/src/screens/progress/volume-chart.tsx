import { clamp } from '@tracker/domain/arithmetic';
import { lastOf } from '@tracker/domain/collections';
import { volumeSeries, type ChartPoint } from '@tracker/domain/analysis/series';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { formatShortDate } from '@tracker/domain/wording/dates';
import { formatNumber } from '@tracker/domain/wording/numbers';
import { useMemo, useState } from 'react';
import { Rect } from 'react-native-svg';
import { ChartFrame } from '@/components/charts/chart-frame';
import { Figure } from '@/components/charts/figure';
import { Column } from '@/components/layout/stack';
import { useToday } from '@/state/clock';
import { useTheme } from '@/theme/theme';
import { space } from '@/theme/tokens';

const WEEKS = 12;
const HEIGHT = 80;
/** A week without training still shows where it stands. */
const LEAST_HEIGHT = 2;

export function VolumeChart({ logbook }: { logbook: Logbook }) {
  const { colors } = useTheme();
  const today = useToday();
  const series = useMemo(() => volumeSeries(logbook, today, WEEKS), [logbook, today]);
  const { name, unit, points: weeks } = series;
  const [touched, setTouched] = useState<ChartPoint>();

  const [first, thisWeek] = [weeks[0], lastOf(weeks)];
  const current = touched ?? lastOf(weeks.filter(({ value }) => value > 0));
  if (!first || !current) return null;
  const most = Math.max(...weeks.map(({ value }) => value));
  const when =
    current === thisWeek ? 'this week' : `in the week of ${formatShortDate(current.date, today)}`;

  return (
    <Column gap="md">
      <Figure small value={current.value} unit={unit} caption={`${name} ${when}`} />
      <ChartFrame
        label={`Weekly volume in ${unit}, oldest first: ${weeks.map(({ value }) => formatNumber(value)).join('; ')}`}
        height={HEIGHT}
        first={formatShortDate(first.date, today)}
        last="This week"
        pointAt={(share) => weeks[clamp(Math.floor(share * WEEKS), 0, WEEKS - 1)]}
        touched={touched}
        onTouch={setTouched}
      >
        {(width) =>
          weeks.map((week, index) => {
            const pitch = (width + space.sm) / WEEKS;
            const height = Math.max(LEAST_HEIGHT, (HEIGHT * week.value) / most);
            return (
              <Rect
                key={week.date}
                x={index * pitch}
                y={HEIGHT - height}
                width={pitch - space.sm}
                height={height}
                rx={space.xs}
                fill={week === current ? colors.text : colors.hairline}
              />
            );
          })
        }
      </ChartFrame>
    </Column>
  );
}
