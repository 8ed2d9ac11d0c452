import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { Platform, View } from 'react-native';
import { useTheme } from '@/theme/theme';
import { Button } from '../controls/button';
import type { DateTimeFieldProps } from './date-time-field.types';
import { Field } from './field';

const STORED = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const SHOWN = { date: 'EEE d MMM yyyy', time: 'HH:mm' };

export function DateTimeField({ mode, value, onChange, max, ...field }: DateTimeFieldProps) {
  const { colors, scheme } = useTheme();
  const read = (text: string) => parse(text, STORED[mode], new Date());
  const picker = {
    mode,
    value: read(value),
    maximumDate: max === undefined ? undefined : read(max),
    onValueChange: (_event: unknown, chosen: Date) => onChange(format(chosen, STORED[mode])),
  };
  const shown = format(picker.value, SHOWN[mode]);
  return (
    <Field {...field}>
      <View style={{ alignItems: 'flex-start' }}>
        {Platform.OS === 'android' ? (
          <Button
            kind="secondary"
            label={shown}
            aria-label={`${field.label}, ${shown}`}
            onPress={() => DateTimePickerAndroid.open(picker)}
          />
        ) : (
          <DateTimePicker
            {...picker}
            display="compact"
            accessibilityLabel={field.label}
            themeVariant={scheme}
            accentColor={colors.done}
          />
        )}
      </View>
    </Field>
  );
}
