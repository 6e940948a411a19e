import { createFakeApi } from '@school-transport/fake-api';
import { launchApp } from '../../../../test/launch';
import { see, tap, pickSchool } from '../../../../test/user';

test('smoke', async () => {
  const fake = createFakeApi();
  fake.seed.school();
  await launchApp(fake);
  await pickSchool('Hillside');
  await tap('Driver');
  await see('Scan your bus');
  console.time('l');
  await launchApp(fake);
  console.timeEnd('l');
  await see('Scan your bus');
});
