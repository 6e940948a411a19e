import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform, Pressable } from 'react-native';
import { Button, CheckRow, ConfirmDialog, Screen, Sheet, TapGuard, ToggleRow, Touchable } from '..';

const nothing = () => {};
const covers = () => screen.queryAllByTestId('tap-cover', { includeHiddenElements: true });
const pass = (ms: number) => act(() => void jest.advanceTimersByTime(ms));

/** Aimed at the control whatever covers it, as a phone's touch is while JavaScript is busy. */
function touch(label: string, event = 'press', pageY = 500) {
  const nativeEvent = { pageX: 100, pageY };
  const taken = screen.root.props.onStartShouldSetResponderCapture({ nativeEvent });
  if (!taken) fireEvent(screen.getByLabelText(label), event);
}

let now = 0;

// Each test begins long after the last one's touches.
beforeEach(() => void jest.useFakeTimers({ now: (now += 60_000) }));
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
  ['a repeatable button', <Touchable repeatable aria-label="It" onPress={nothing} />],
])('%s takes every tap', (_, control) => {
  render(<TapGuard>{control}</TapGuard>);
  touch('It');
  expect(covers()).toEqual([]);
});

it('stops a second tap that came before the cover was drawn, and no tap a row away', () => {
  const [start, mark] = [jest.fn(), jest.fn()];
  render(
    <TapGuard>
      <Button label="Start" onPress={start} />
      <Pressable aria-label="Child" onPress={mark} />
    </TapGuard>,
  );
  touch('Start');
  pass(120);
  touch('Start', 'press', 510);
  touch('Child', 'press', 450);
  expect(start).toHaveBeenCalledTimes(1);
  expect(mark).toHaveBeenCalledTimes(1);
});

it('covers nothing when a sheet closes long after the last touch', () => {
  const sheet = (visible: boolean) => (
    <TapGuard>
      {visible && (
        <Sheet title="End" onClose={nothing}>
          <CheckRow label="Empty" checked={false} onChange={nothing} />
        </Sheet>
      )}
    </TapGuard>
  );
  render(sheet(true));
  pass(2000);
  touch('Empty');
  pass(20_000);
  screen.rerender(sheet(false));
  expect(covers()).toEqual([]);
});

it.each([1000, 10_000])('guards the screen that a reply uncovers after %d ms', (wait) => {
  const signOut = jest.fn();
  const stack = (sending: boolean) => (
    <TapGuard>
      <Button label="Sign out" onPress={signOut} />
      {sending && (
        <Screen>
          <Button label="Send" onPress={nothing} />
        </Screen>
      )}
    </TapGuard>
  );
  render(stack(true));
  pass(600);
  touch('Send');
  pass(wait);
  screen.rerender(stack(false));
  pass(400);
  touch('Sign out');
  expect(signOut).not.toHaveBeenCalled();
  pass(200);
  touch('Sign out');
  expect(signOut).toHaveBeenCalledTimes(1);
});

function SheetThenDialog() {
  const [shown, show] = useState('');
  const close = { label: 'Close', onPress: () => show('') };
  return (
    <TapGuard>
      <Pressable aria-label="Row" onPress={() => show('sheet')} />
      {shown === 'sheet' && (
        <Sheet title="Menu" onClose={close.onPress}>
          <Button label="Next" onPress={() => show('dialog')} />
        </Sheet>
      )}
      {shown === 'dialog' && (
        <ConfirmDialog
          title="Sure?"
          message="Quite sure?"
          confirm={{ label: 'Yes', onPress: nothing }}
          cancel={close}
        />
      )}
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
  touch('Next', 'press', 400);
  expect(screen.getByText('Sure?')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);

  fireEvent(
    screen.getByText('Sure?'),
    Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose',
  );
  expect(screen.queryByText('Sure?')).toBeNull();
});
