import { clamp } from '@tracker/domain/arithmetic';
import type { LocalDate } from '@tracker/domain/calendar';
import { lastOf } from '@tracker/domain/collections';
import { weeklyVolumes } from '@tracker/domain/history/volume';
import { fromKg } from '@tracker/domain/loads/units';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { unitOf } from '@tracker/domain/logbook/settings';
import { formatShortDate } from '@tracker/domain/wording/dates';
import { formatNumber } from '@tracker/domain/wording/numbers';
import { useMemo, useState } from 'react';
import { Rect } from 'react-native-svg';
import { ChartFrame } from '@/components/charts/chart-frame';
import { Figure } from '@/components/charts/figure';
import { Column } from '@/components/stack';
import { useToday } from '@/state/clock';
import { useLogbook } from '@/state/logbook';
import { useTheme } from '@/theme/theme';
import { space } from '@/theme/tokens';

const WEEKS = 12;
const HEIGHT = 96;
/** A week without training still shows where it stands. */
const LEAST_HEIGHT = 2;

/** An athlete who lifts no load has reps in place of volume. */
function weeksOf(logbook: Logbook, today: LocalDate) {
  const unit = unitOf(logbook);
  const weeks = weeklyVolumes(logbook, today, WEEKS);
  const countsReps =
    weeks.some(({ reps }) => reps > 0) && weeks.every(({ volumeKg }) => volumeKg === 0);
  return {
    unit: countsReps ? 'reps' : unit,
    weeks: weeks.map(({ monday, volumeKg, reps }) => ({
      monday,
      amount: countsReps ? reps : fromKg(volumeKg, unit),
    })),
  };
}

export function VolumeChart() {
  const { colors } = useTheme();
  const logbook = useLogbook();
  const today = useToday();
  const { unit, weeks } = useMemo(() => weeksOf(logbook, today), [logbook, today]);
  const [touched, setTouched] = useState<number>();

  const thisWeek = lastOf(weeks);
  const latestTrained = lastOf(weeks.filter(({ amount }) => amount > 0));
  const current = touched === undefined ? (latestTrained ?? thisWeek) : weeks[touched];
  if (!current || !weeks[0]) return null;
  const most = Math.max(1, ...weeks.map(({ amount }) => amount));

  return (
    <Column gap="md">
      <Figure
        value={current.amount}
        unit={unit}
        caption={
          current === thisWeek
            ? 'Volume this week'
            : `Volume in the week of ${formatShortDate(current.monday, today)}`
        }
      />
      <ChartFrame
        label={`Weekly volume in ${unit}, oldest first: ${weeks.map(({ amount }) => formatNumber(amount)).join('; ')}`}
        height={HEIGHT}
        first={formatShortDate(weeks[0].monday, today)}
        last="This week"
        onScrub={(share) =>
          setTouched(
            share === undefined ? undefined : clamp(Math.floor(share * WEEKS), 0, WEEKS - 1),
          )
        }
      >
        {(width) =>
          weeks.map((week, index) => {
            const pitch = (width + space.sm) / WEEKS;
            const height = Math.max(LEAST_HEIGHT, (HEIGHT * week.amount) / most);
            return (
              <Rect
                key={week.monday}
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
