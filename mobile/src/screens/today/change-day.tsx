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
import { makeStyles } from '@/theme/theme';
import { radius, size } from '@/theme/tokens';
import { ProgramMoves } from './program-moves';
import type { Day } from './use-day';

const TITLE = 'Change today';

interface ChangeDayProps {
  logbook: Logbook;
  day: Day;
}

function ChangeSheet({ logbook, day, onClose }: ChangeDayProps & { onClose: () => void }) {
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
      <Field label="Another workout">
        <Surface role="group" aria-label="Another workout">
          {workoutsOf(logbook).map(({ id, name }) => (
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
      <ProgramMoves logbook={logbook} day={day} onDone={onClose} />
    </Sheet>
  );
}

/** The ways in which a day can differ from the plan: less time, or another workout. */
export function ChangeDay(props: ChangeDayProps) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  if (!workoutsOf(props.logbook).length) return null;
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={TITLE}
        style={styles.button}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ChangeSheet {...props} onClose={() => setOpen(false)} />}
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
