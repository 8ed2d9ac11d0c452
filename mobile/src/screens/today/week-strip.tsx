import { router } from 'expo-router';
import { View } from 'react-native';
import { weekdayOf, type LocalDate } from '@tracker/domain/calendar';
import { lastOf } from '@tracker/domain/collections';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { sessionsIn } from '@tracker/domain/logbook/sessions';
import { weekDays, type WeekDay } from '@tracker/domain/program/schedule/schedule-status';
import { WEEKDAY_NAMES } from '@tracker/domain/wording/dates';
import { Touchable } from '@/components/controls/touchable';
import { Icon } from '@/components/icon';
import { Inline } from '@/components/layout/stack';
import { Text } from '@/components/text';
import { makeStyles } from '@/theme/theme';
import { radius, size } from '@/theme/tokens';

interface WeekStripProps {
  logbook: Logbook;
  today: LocalDate;
  onChoose?: (workoutId: string) => void;
}

function DayCircle({
  day: { date, state, workout },
  logbook,
  today,
  onChoose,
}: WeekStripProps & { day: WeekDay }) {
  const styles = useStyles();
  const name = WEEKDAY_NAMES[weekdayOf(date)] ?? '';
  const sessions = state === 'done' ? sessionsIn(logbook.history, { first: date, last: date }) : [];
  const session = lastOf(sessions)?.session;

  const subject = session ?? workout;
  const label = `${name}${date === today ? ', today' : ''}: ${subject ? `${subject.name}, ` : ''}${state}`;
  const circle = (
    <View style={[styles.circle, styles[state], date === today && !session && styles.today]}>
      {session ? (
        <Icon name="checkmark" size={18} tone="page" />
      ) : (
        <Text
          variant="label"
          tone={state === 'planned' || date === today ? 'text' : 'caption'}
          maxFontSizeMultiplier={1.3}
        >
          {name[0]}
        </Text>
      )}
    </View>
  );
  const onPress = session
    ? () => router.push(`/history/${session.id}`)
    : workout && onChoose && (() => onChoose(workout.id));
  if (!onPress)
    return (
      <View accessible role="img" aria-label={label} style={styles.day}>
        {circle}
      </View>
    );
  return (
    <Touchable aria-label={label} style={styles.day} onPress={onPress}>
      {circle}
    </Touchable>
  );
}

/** The week as seven circles. A trained day opens its session, and a planned one offers its workout for today. */
export function WeekStrip(props: WeekStripProps) {
  const styles = useStyles();
  return (
    <Inline spread role="group" aria-label="This week" style={styles.week}>
      {weekDays(props.logbook, props.today).map((day) => (
        <DayCircle key={day.date} day={day} {...props} />
      ))}
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  // The circles, and not the targets around them, line up with the page's edges.
  week: { columnGap: 0, marginHorizontal: (size.chip - size.target) / 2 },
  day: {
    width: size.target,
    minWidth: 0,
    height: size.target,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: size.chip,
    height: size.chip,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { backgroundColor: colors.done },
  planned: { backgroundColor: colors.surface },
  missed: { borderWidth: size.hairline, borderColor: colors.hairline },
  rest: {},
  today: { borderWidth: 2, borderColor: colors.text, backgroundColor: colors.page },
}));
