import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Component, useState } from 'react';
import { BackHandler, Modal, Text } from 'react-native';
import { announce } from '@/services/announce';
import { advance, renderScreen } from '../../../test/render';
import { FormSheet } from '../forms/form-sheet';
import { Sheet } from './sheet';

const heading = (name) => screen.queryByRole('heading', { name });

function EditedForm() {
  const [isOpen, setOpen] = useState(true);
  const props = { submitLabel: 'Save', onSubmit: jest.fn(), onClose: () => setOpen(false) };
  return (
    <>
      <Text role="heading">Page</Text>
      {isOpen && <FormSheet isDirty title="Edit" {...props} />}
    </>
  );
}

test('a drag asks before edits are lost, and Discard closes both sheets without a Modal', async () => {
  await renderScreen(EditedForm);
  expect(heading('Page')).toBeNull();
  act(() => screen.UNSAFE_getByType(BottomSheet.type).props.onClose());
  expect(heading('Edit')).toBeNull();
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(screen.getAllByRole('heading', { includeHiddenElements: true })).toEqual([
    heading('Page'),
  ]);
});

test('Back closes the top sheet only, and a toast shows over it', async () => {
  const listeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.unshift(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  const back = () => act(() => void listeners.some((listener) => listener()));
  await renderScreen(EditedForm);
  back();
  expect(heading('Discard changes?')).toBeOnTheScreen();
  back();
  expect(heading('Edit')).toBeOnTheScreen();
  act(() => announce('Not saved', { isError: true }));
  await advance(300);
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

test('a sheet makes way for a screen that opens over its own', async () => {
  await renderScreen(EditedForm);
  act(() => router.push('/session'));
  expect(heading('Edit')).toBeNull();
  act(() => router.back());
  expect(heading('Edit')).toBeOnTheScreen();
});

test('a failure in a sheet fails its screen, not the app', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Broken = () => {
    throw new Error('Broken');
  };
  class Page extends Component {
    state = { error: undefined };
    static getDerivedStateFromError = (error) => ({ error });
    render = () =>
      this.state.error ? (
        <Text>{this.state.error.message}</Text>
      ) : (
        <Sheet title="Edit" onClose={jest.fn()}>
          <Broken />
        </Sheet>
      );
  }
  await renderScreen(() => <Page />);
  expect(screen.getByText('Broken')).toBeOnTheScreen();
});
