import { clamp } from '@tracker/domain/arithmetic';
import { lastOf, maxBy } from '@tracker/domain/collections';
import { volumeSeries, type ChartPoint } from '@tracker/domain/analysis/series';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { formatShortDate } from '@tracker/domain/wording/dates';
import { formatNumber } from '@tracker/domain/wording/numbers';
import { useState } from 'react';
import { G, Rect } from 'react-native-svg';
import { ChartFrame } from '@/components/charts/chart-frame';
import { Figure } from '@/components/charts/figure';
import { LABEL_ROOM, ValueLabel } from '@/components/charts/value-label';
import { Column } from '@/components/layout/stack';
import { useToday } from '@/state/clock';
import { useTheme } from '@/theme/theme';
import { space } from '@/theme/tokens';

const WEEKS = 12;
const BAR_HEIGHT = 80;
const HEIGHT = BAR_HEIGHT + LABEL_ROOM;
/** A week without training still shows where it stands. */
const LEAST_HEIGHT = 2;

export function VolumeChart({ logbook }: { logbook: Logbook }) {
  const { colors } = useTheme();
  const today = useToday();
  const [touched, setTouched] = useState<ChartPoint>();
  const series = volumeSeries(logbook, today, WEEKS);
  const { name, unit, points: weeks } = series;

  const [first, thisWeek] = [weeks[0], lastOf(weeks)];
  const current = touched ?? lastOf(weeks.filter(({ value }) => value > 0));
  if (!first || !current) return null;
  const highest = maxBy(weeks, ({ value }) => value) ?? current;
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
            const height = Math.max(LEAST_HEIGHT, (BAR_HEIGHT * week.value) / highest.value);
            return (
              <G key={week.date}>
                <Rect
                  x={index * pitch}
                  y={HEIGHT - height}
                  width={pitch - space.sm}
                  height={height}
                  rx={space.xs}
                  fill={week === current ? colors.text : colors.hairline}
                />
                {week === highest && (
                  <ValueLabel
                    text={formatNumber(week.value)}
                    at={{ x: (index + 0.5) * pitch - space.sm / 2, y: LABEL_ROOM }}
                    side="above"
                    width={width}
                  />
                )}
              </G>
            );
          })
        }
      </ChartFrame>
    </Column>
  );
}
