import { Text } from '@school-transport/ui';
import { render } from '@testing-library/react-native';
import { see, tap } from '../../../test/user';
import { CrashBoundary } from './CrashBoundary';

test('a screen that throws is replaced by a way to try again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('Cannot draw');
    return <Text>Drawn</Text>;
  }
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  await see('This screen stopped working');
  broken = false;
  await tap('Try again');
  expect(await see('Drawn')).toBeOnTheScreen();
});
