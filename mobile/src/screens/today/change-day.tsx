import { useState } from 'react';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { workoutsOf } from '@tracker/domain/logbook/plan';
import { timeChoices } from '@tracker/domain/today/preview';
import { formatMinutes } from '@tracker/domain/wording/dates';
import { IconButton } from '@/components/controls/button';
import { Chips } from '@/components/controls/chips';
import { Field } from '@/components/forms/field';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout/row';
import { Surface } from '@/components/layout/surface';
import { Sheet } from '@/components/overlays/sheet';
import { EarlierDaySheet } from '@/screens/history/earlier-day-sheet';
import { makeStyles } from '@/theme/theme';
import { radius, size } from '@/theme/tokens';
import { OtherSessions, RepeatSheet } from './other-sessions';
import { ProgramMoves } from './program-moves';
import type { Day } from './use-day';

const TITLE = 'Change today';

interface ChangeDayProps {
  logbook: Logbook;
  day: Day;
}

type SheetName = 'change' | 'repeat' | 'earlier';

function ChangeSheet({
  logbook,
  day,
  open,
}: ChangeDayProps & { open: (sheet?: SheetName) => void }) {
  const onClose = () => open();
  const workouts = workoutsOf(logbook);
  const { agenda, whole, choices, isChosen } = day;
  const times = whole && (agenda.isDue || agenda.missed) ? timeChoices(whole.day.minutes) : [];
  const dueId = agenda.isDue ? agenda.shown?.workout.id : undefined;
  const trim = (minutes: number | undefined) => {
    day.amend({ minutes });
    onClose();
  };
  const choose = (workoutId: string | undefined) => {
    day.choose(workoutId);
    onClose();
  };
  return (
    <Sheet title={TITLE} onClose={onClose}>
      {times.length > 0 && (
        <Field label="Short of time">
          <Chips
            label="Short of time"
            options={[...times, undefined].map((value) => ({
              value,
              label: value === undefined ? 'No limit' : formatMinutes(value),
            }))}
            value={choices.minutes}
            onChange={trim}
          />
        </Field>
      )}
      {workouts.length > 0 && (
        <Field label="Another workout">
          <Surface role="group" aria-label="Another workout">
            {workouts.map(({ id, name }) => (
              <Row
                key={id}
                title={name}
                accessory={id === dueId && <Icon name="checkmark" label="Selected" />}
                onPress={() => choose(id)}
              />
            ))}
            {isChosen && <Row title="Back to the plan" onPress={() => choose(undefined)} />}
          </Surface>
        </Field>
      )}
      <OtherSessions logbook={logbook} open={open} />
      {workouts.length > 0 && <ProgramMoves logbook={logbook} day={day} onDone={onClose} />}
    </Sheet>
  );
}

/** The ways in which a day can differ from the plan: less time, another workout, or none. */
export function ChangeDay(props: ChangeDayProps) {
  const styles = useStyles();
  const [sheet, setSheet] = useState<SheetName>();
  const onClose = () => setSheet(undefined);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={TITLE}
        style={styles.button}
        onPress={() => setSheet('change')}
      />
      {sheet === 'change' && <ChangeSheet {...props} open={setSheet} />}
      {sheet === 'repeat' && <RepeatSheet logbook={props.logbook} onClose={onClose} />}
      {sheet === 'earlier' && <EarlierDaySheet onClose={onClose} />}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    width: size.button,
    height: size.button,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
