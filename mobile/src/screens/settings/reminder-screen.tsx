import { Linking } from 'react-native';
import { reminderOf, reminderOnDays, reminderTurnedOn } from '@tracker/domain/reminder';
import { WEEKDAY_NAMES } from '@tracker/domain/wording/dates';
import { Button } from '@/components/controls/button';
import { ChoiceRow } from '@/components/controls/choice-row';
import { SwitchRow } from '@/components/controls/switch-row';
import { DateTimeField } from '@/components/forms/date-time-field';
import { Field } from '@/components/forms/field';
import { Screen } from '@/components/layout/screen';
import { Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';
import { now } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useLogbookSelector, useReadLogbook } from '@/state/logbook';
import { usePermission } from './use-permission';

export function ReminderScreen() {
  const commit = useCommit();
  const readLogbook = useReadLogbook();
  const reminder = useLogbookSelector(reminderOf);
  const { permission, isBlocked, request } = usePermission();
  const isOn = reminder.days.length > 0;
  const setDays = (days: number[]) => commit([reminderOnDays(reminder, days)]);
  const toggle = (toggled: number) =>
    setDays(
      [...WEEKDAY_NAMES.keys()].filter((day) => reminder.days.includes(day) !== (day === toggled)),
    );

  const turnOn = async () => {
    await request();
    commit([reminderTurnedOn(readLogbook(), now().date)]);
  };

  return (
    <Screen title="Reminder" back="Settings">
      <Surface>
        <SwitchRow
          title="Remind me to train"
          subtitle={permission === 'unsupported' ? 'On your phone, not in a browser' : undefined}
          value={isOn}
          onChange={(on) => (on ? turnOn() : setDays([]))}
        />
      </Surface>
      {isOn && isBlocked && (
        <Surface padded>
          <Text variant="item" tone="danger">
            Notifications are off
          </Text>
          <Text variant="aside">No reminder can appear until you allow them.</Text>
          {permission === 'denied' ? (
            <Button label="Open system settings" onPress={() => Linking.openSettings()} />
          ) : (
            <Button label="Allow notifications" onPress={request} />
          )}
        </Surface>
      )}
      {isOn && (
        <>
          <DateTimeField
            mode="time"
            label="Time"
            value={reminder.time}
            onChange={(time) => commit([{ ...reminder, time }])}
          />
          <Field label="Days">
            <Surface role="group" aria-label="Days">
              {WEEKDAY_NAMES.map((name, day) => (
                <ChoiceRow
                  key={name}
                  role="checkbox"
                  title={name}
                  checked={reminder.days.includes(day)}
                  onPress={() => toggle(day)}
                />
              ))}
            </Surface>
          </Field>
        </>
      )}
    </Screen>
  );
}
