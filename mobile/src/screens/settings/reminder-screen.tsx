import { firstReminderDays, reminderOf } from '@tracker/domain/reminder';
import type { Reminder } from '@tracker/domain/schema/athlete';
import { WEEKDAY_NAMES } from '@tracker/domain/wording/dates';
import { Linking } from 'react-native';
import { Button } from '@/components/controls/button';
import { MultiChips } from '@/components/controls/chips';
import { DateTimeField } from '@/components/forms/date-time-field';
import { Field } from '@/components/forms/field';
import { Screen } from '@/components/layout/screen';
import { Surface } from '@/components/layout/surface';
import { SwitchRow } from '@/components/controls/switch-row';
import { Text } from '@/components/text';
import { now } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useLogbookSelector, useReadLogbook } from '@/state/logbook';
import { usePermission } from './use-permission';

const WEEKDAYS = WEEKDAY_NAMES.map((name, value) => ({
  value,
  label: name.slice(0, 3),
  spoken: name,
}));

export function ReminderScreen() {
  const commit = useCommit();
  const readLogbook = useReadLogbook();
  const reminder = useLogbookSelector(reminderOf);
  const { permission, isBlocked, request } = usePermission();
  const isOn = reminder.days.length > 0;
  const change = (fields: Partial<Reminder>) => commit([{ ...reminder, ...fields }]);

  const turnOn = async () => {
    await request();
    change({ days: firstReminderDays(readLogbook(), now().date) });
  };

  return (
    <Screen title="Reminder" back="Settings">
      <Surface>
        <SwitchRow
          title="Remind me to train"
          subtitle={permission === 'unsupported' ? 'On your phone, not in a browser' : undefined}
          value={isOn}
          onChange={(on) => (on ? turnOn() : change({ days: [] }))}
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
          <Field label="Days">
            <MultiChips
              fill
              label="Days"
              options={WEEKDAYS}
              values={reminder.days}
              onChange={(days) => change({ days })}
            />
          </Field>
          <DateTimeField
            mode="time"
            label="Time"
            value={reminder.time}
            onChange={(time) => change({ time })}
          />
        </>
      )}
    </Screen>
  );
}
