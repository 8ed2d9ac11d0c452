import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { typedWeight } from '@tracker/domain/loads/typed';
import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { Platform } from 'react-native';
import { z } from 'zod';
import { display } from '../../../domain/test/builders';
import { advance, renderScreen } from '../../test/render';
import { Backdrop } from './layout/backdrop';
import { Button } from './controls/button';
import { MultiChips } from './controls/chips';
import { DateTimeField } from './forms/date-time-field';
import { FormField, useZodForm } from './forms/form';
import { MenuButton } from './overlays/menu';
import { RollingNumber } from './rolling-number';
import { Row } from './layout/row';
import { ListScreen } from './layout/screen';

const press = async (role, name) => {
  fireEvent.press(screen.getByRole(role, { name }));
  await advance(20);
};

test('a form keeps bad input, says what is wrong, and submits it once mended', async () => {
  const save = jest.fn();
  await renderScreen(function Form() {
    const form = useZodForm(z.object({ kg: typedWeight('kg') }), { kg: '' });
    return (
      <>
        <FormField control={form.control} name="kg" label="Weight" />
        <Button label="Save" onPress={form.handleSubmit((values) => save(values))} />
      </>
    );
  });
  fireEvent.changeText(screen.getByLabelText('Weight'), '8o');
  await press('button', 'Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a weight from 0 to 500 kg');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('8o');
  expect(save).not.toHaveBeenCalled();

  fireEvent.changeText(screen.getByLabelText('Weight'), '82,5');
  await press('button', 'Save');
  expect(save).toHaveBeenCalledWith({ kg: 82.5 });
});

test('a menu in a list closes and runs the chosen action', async () => {
  const remove = jest.fn();
  const renderItem = ({ item }) => (
    <Row
      title={item}
      trailing={
        <MenuButton title={item} actions={[{ label: 'Delete', onPress: () => remove(item) }]} />
      }
    />
  );
  await renderScreen(() => (
    <ListScreen title="Plan" list={{ data: ['Push', 'Legs'], renderItem }} />
  ));
  await press('button', 'More for Legs');
  await press('button', 'Delete');
  expect(remove.mock.calls).toEqual([['Legs']]);
  expect(screen.queryByText('Delete')).toBeNull();
});

test('chips report several choices in the order of their options', async () => {
  const onChange = jest.fn();
  const options = ['a', 'b', 'c'].map((value) => ({ value, label: value }));
  await renderScreen(() => (
    <MultiChips label="Letters" options={options} values={['c']} onChange={onChange} />
  ));
  expect(screen.getByRole('checkbox', { name: 'c' })).toBeChecked();
  await press('checkbox', 'a');
  await press('checkbox', 'c');
  expect(onChange.mock.calls).toEqual([[['a', 'c']], [[]]]);
});

test('a rolling number is read as its value, before and after it changes', async () => {
  function Counter() {
    const [value, setValue] = useState(1119.6);
    return (
      <>
        <RollingNumber value={value} decimals={1} />
        <Button label="More" onPress={() => setValue(1200)} />
      </>
    );
  }
  await renderScreen(Counter);
  expect(screen.getByRole('img', { name: '1,119.6' })).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'More' }));
  await advance(1000);
  expect(screen.getByRole('img', { name: '1,200' })).toBeOnTheScreen();
  // The second is the reels' own label, which says what they have rolled to.
  expect(screen.getAllByLabelText('1,200', { includeHiddenElements: true })).toHaveLength(2);
});

test('a date goes to the system’s picker and comes back as the same local day', async () => {
  const onChange = jest.fn();
  await renderScreen(() => (
    <DateTimeField mode="date" label="Date" value="2027-01-02" onChange={onChange} />
  ));
  if (Platform.OS === 'android') await press('button', 'Date, Sat 2 Jan 2027');
  const picker =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  expect(picker).toMatchObject({ mode: 'date', value: new Date(2027, 0, 2) });
  picker.onValueChange({}, new Date(2026, 11, 31, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2026-12-31');
});

test.each([
  { style: 'matte', hasSystemGlass: true, glass: 0, blur: 0 },
  { style: 'glass', hasSystemGlass: true, glass: 1, blur: 0 },
  { style: 'glass', hasSystemGlass: false, glass: 0, blur: 1 },
])('the backdrop in $style, system glass $hasSystemGlass', async (expected) => {
  jest.mocked(isLiquidGlassAvailable).mockReturnValue(expected.hasSystemGlass);
  await renderScreen(() => <Backdrop />, { records: [display({ style: expected.style })] });
  expect(screen.UNSAFE_queryAllByType(GlassView)).toHaveLength(expected.glass);
  expect(screen.UNSAFE_queryAllByType(BlurView)).toHaveLength(expected.blur);
});
