import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, ScrollView, TextInput, View } from 'react-native';
import { Button, Notice, Screen, TextField, ToastProvider, useToast } from '..';

afterEach(() => jest.useRealTimers());

it.each([{ busy: true }, { disabled: true }])('a button ignores presses when %j', (state) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...state} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).not.toHaveBeenCalled();
});

it('a password stays hidden until it is revealed', () => {
  render(<TextField label="Password" reveal={{ show: 'Show', hide: 'Hide' }} />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  fireEvent.press(screen.getByRole('button', { name: 'Show' }));
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('a notice is announced once, not also through a live region', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  render(<Notice message="Not saved" />);
  expect(announce.mock.calls).toEqual([['Not saved', { queue: true }]]);
  expect(JSON.stringify(screen.toJSON())).not.toMatch(/polite/);
});

it('a screen scrolls to a field that the keyboard would cover on iOS', () => {
  const field = {
    measureLayout: (_in: unknown, report: (...box: number[]) => void) => report(0, 400, 300, 48),
  };
  const focused = jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue(field as never);
  render(
    <Screen>
      <TextField label="Code" />
    </Screen>,
  );
  const scroller = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scroller, 'layout', { nativeEvent: { layout: { height: 200 } } });
  expect(scroller.instance.scrollTo.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[{ y: 280 }]] : [],
  );
  focused.mockRestore();
});

it('a screen scrolls to the focused field’s error, and again when the keyboard opens', () => {
  const form = (error?: string) => (
    <Screen>
      <TextField label="Code" error={error} />
    </Screen>
  );
  render(form());
  const scroller = screen.UNSAFE_getByType(ScrollView);
  const scrollTo = scroller.instance.scrollTo.mockClear();
  const { measureLayout } = screen.UNSAFE_getAllByType(View)[0]!.instance;
  fireEvent(scroller, 'layout', { nativeEvent: { layout: { height: 500 } } });
  fireEvent(screen.getByLabelText('Code'), 'focus');
  measureLayout.mockImplementation((_in: unknown, report: (...box: number[]) => void) =>
    report(0, 430, 300, 120),
  );

  screen.rerender(form('That code is not right.'));
  fireEvent(scroller, 'layout', { nativeEvent: { layout: { height: 200 } } });
  expect(scrollTo.mock.calls).toEqual([[{ y: 58 }], [{ y: 358 }]]);
  measureLayout.mockReset();
});

it('a toast leaves by itself, and showing it again restarts its time', () => {
  jest.useFakeTimers();
  function Save() {
    const toast = useToast();
    return <Button label="Save" onPress={() => toast('Saved')} />;
  }
  render(<Save />, { wrapper: ToastProvider });
  for (let shown = 0; shown < 2; shown++) {
    fireEvent.press(screen.getByRole('button'));
    act(() => jest.advanceTimersByTime(3000));
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  }
  act(() => jest.advanceTimersByTime(1500));
  expect(screen.queryByText('Saved')).toBeNull();
});
