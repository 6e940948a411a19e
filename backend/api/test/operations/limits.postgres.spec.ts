import { it, onTestFinished } from 'vitest';
import { signIn } from '../accounts/support';
import { ownApi } from './support';

it('counts wrong passwords from one address on every instance', async () => {
  const api = await ownApi({ failureLimit: 1 });
  const other = await api.anotherInstance();
  onTestFinished(() => other.close());
  await signIn(api, 'one@school.test').expect(401);
  await signIn(other, 'another@school.test').expect(429);
});
