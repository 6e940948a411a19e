import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform, Pressable } from 'react-native';
import { Button, CheckRow, ConfirmDialog, IconButton, Sheet, TapGuard, ToggleRow } from '..';

const nothing = () => {};
const covers = () => screen.queryAllByTestId('tap-cover', { includeHiddenElements: true });
const pass = (ms: number) => act(() => void jest.advanceTimersByTime(ms));

function touch(label: string, event = 'press') {
  const nativeEvent = { pageX: 100, pageY: 500 };
  screen.root.props.onStartShouldSetResponderCapture({ nativeEvent });
  fireEvent(screen.getByLabelText(label), event);
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => {
  act(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();
});

it.each([
  ['a button', <Button label="It" onPress={nothing} />, 'press'],
  ['a switch', <ToggleRow title="It" value={false} onChange={nothing} />, 'valueChange'],
])('%s covers the spot under the finger for as long as a double tap takes', (_, control, event) => {
  render(<TapGuard>{control}</TapGuard>);
  touch('It', event);
  pass(500);
  expect(covers()[0]).toHaveStyle({ left: 52, top: 452, width: 96, height: 96 });
  expect(covers()[0]).toHaveProp('collapsable', false);
  pass(100);
  expect(covers()).toEqual([]);
});

it.each([
  ['a checkbox', <CheckRow label="It" checked={false} onChange={nothing} />],
  ['a repeatable button', <IconButton repeatable icon="back" label="It" onPress={nothing} />],
])('%s takes every tap', (_, control) => {
  render(<TapGuard>{control}</TapGuard>);
  touch('It');
  expect(covers()).toEqual([]);
});

function SheetThenDialog() {
  const [shown, show] = useState('');
  const close = { label: 'Close', onPress: () => show('') };
  return (
    <TapGuard>
      <Pressable aria-label="Row" onPress={() => show('sheet')} />
      <Sheet visible={shown === 'sheet'} title="Menu" closeLabel="Close" onClose={close.onPress}>
        <Button label="Next" onPress={() => show('dialog')} />
      </Sheet>
      <ConfirmDialog
        visible={shown === 'dialog'}
        title="Sure?"
        message="Quite sure?"
        confirm={{ label: 'Yes', onPress: nothing }}
        cancel={close}
      />
    </TapGuard>
  );
}

it('a sheet is covered in its own window too, whatever opened it', () => {
  render(<SheetThenDialog />);
  touch('Row');
  expect(covers()).toHaveLength(2);
});

it('a dialog replaces a sheet with no view controller for iOS to refuse', () => {
  render(<SheetThenDialog />);
  touch('Row');
  touch('Next');
  expect(screen.getByText('Sure?')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);

  fireEvent(
    screen.getByText('Sure?'),
    Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose',
  );
  expect(screen.queryByText('Sure?')).toBeNull();
});
