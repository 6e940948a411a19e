import { dehydrate, onlineManager, type QueryClient } from '@tanstack/react-query';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  isPersistable,
  queryKeys,
  useAccount,
  useBusList,
  useBusRoster,
  useChildSearch,
  useConfirmTwoFactor,
  useDriverCode,
  useRegenerateCode,
  useSchoolSearch,
  useSignIn,
} from '..';
import { signedInPhone } from '../../test/phone';
import { renderHook } from '../../test/render-hook';

const stored = (client: QueryClient) =>
  dehydrate(client, { shouldDehydrateQuery: isPersistable }).queries.map((q) => q.queryKey[0]);

describe('late replies', () => {
  it('school search waits for 3 characters and ignores the reply to earlier text', async () => {
    const { api, fake, callsTo } = signedInPhone();
    fake.seed.school({ name: 'Hilltop Academy' });
    const search = await renderHook(api, useSchoolSearch, ' hi ');
    expect(callsTo('searchSchools')).toBe(0);

    const release = fake.faults.once('held');
    await search.change('hill');
    await search.change('hilltop');
    await search.until(({ data }) => data);
    release();
    await search.until(() => search.client.isFetching() === 0);
    expect(search.latest().data).toMatchObject([{ name: 'Hilltop Academy' }]);
  });

  it('the previous school’s buses are never shown', async () => {
    const { api, fake, school, user } = signedInPhone();
    const second = fake.seed.school();
    fake.seed.bus(second, { number: '12' });
    user.schools.push(second);
    const release = fake.faults.once('held');
    const list = await renderHook(api, useBusList, school.id);

    await list.change(second.id);
    release();
    await list.until(({ data }) => data && list.client.isFetching() === 0);
    const shown = list.renders.flatMap(({ data }) => data ?? []).map(({ number }) => number);
    expect(new Set(shown)).toEqual(new Set(['12']));
  });
});

describe('what the phone keeps', () => {
  it('is the account, the bus list and the roster, and no code or search', async () => {
    const { api, fake, school, bus } = signedInPhone();
    fake.seed.driverCode(bus);
    const { client, until } = await renderHook(api, () => ({
      loaded: [
        useAccount(),
        useBusList(school.id),
        useBusRoster(bus.id),
        useDriverCode(bus.id),
        useChildSearch('child'),
        useSchoolSearch('hill'),
      ].map((query) => query.isSuccess),
    }));
    await until(({ loaded }) => loaded.every(Boolean));
    expect(stored(client)).toEqual(['account', 'bus-list', 'roster']);
  });

  it.each([
    ['offline', ['roster']],
    [403, []],
  ] as const)('after a refetch meets %s is %j', async (fault, kept) => {
    const { api, fake, bus } = signedInPhone();
    const { client, until } = await renderHook(api, useBusRoster, bus.id);
    await until(({ isSuccess }) => isSuccess);
    fake.faults.until(fault);
    void client.invalidateQueries({ queryKey: queryKeys.roster(bus.id) });
    await until(({ isError }) => isError);
    expect(stored(client)).toEqual(kept);
  });

  it('holds no password once the form is gone', async () => {
    const { api, user } = signedInPhone();
    const { client, latest, until, unmount } = await renderHook(api, useSignIn);
    latest().mutate({ email: user.email, password: user.password! });
    await until(({ isSuccess }) => isSuccess);
    await unmount();
    await expect.poll(() => client.getMutationCache().getAll()).toEqual([]);
  });
});

it('asks the server although the phone is said to be offline', async () => {
  onlineManager.setOnline(false);
  onTestFinished(() => onlineManager.setOnline(true));
  const { api, user } = signedInPhone();
  const account = await renderHook(api, useAccount);
  await account.until(({ isSuccess }) => isSuccess);
  expect(account.latest().data?.email).toBe(user.email);
});

it('shows two-factor as on after confirming, even if the account cannot be read again', async () => {
  const { api, fake, user } = signedInPhone();
  await api.account.setUpTwoFactor();
  const { latest, until } = await renderHook(api, () => ({
    account: { ...useAccount() },
    confirm: useConfirmTwoFactor(),
  }));
  await until(({ account }) => account.isSuccess);
  fake.faults.until('offline', 'account');
  latest().confirm.mutate({ code: fake.seed.oneTimeCode(user) });
  await until(({ account }) => account.isError);
  expect(latest().account.data?.twoFactorEnabled).toBe(true);
});

describe('regenerating a driver code', () => {
  async function codeOnScreen() {
    const { api, fake, bus, callsTo } = signedInPhone();
    const old = fake.seed.driverCode(bus);
    const screen = await renderHook(api, () => ({
      qr: useDriverCode(bus.id).data?.qr,
      regenerate: useRegenerateCode(bus.id),
    }));
    await screen.until(({ qr }) => qr === old);
    return { ...screen, fake, bus, old, callsTo };
  }

  it('shows the new one, whatever a slower read says', async () => {
    const { client, fake, bus, old, latest, until } = await codeOnScreen();
    const release = fake.faults.once('held', 'driverCode');
    void client.invalidateQueries();
    latest().regenerate.mutate();
    await until(({ regenerate }) => regenerate.isSuccess);
    release();
    await until(() => client.isFetching() === 0);
    expect(latest().qr).toBe(bus.code?.qr);
    expect(latest().qr).not.toBe(old);
  });

  it('takes the revoked one off the screen when the reply is lost', async () => {
    const { fake, callsTo, latest, until } = await codeOnScreen();
    const answer = fake.faults.once('held', 'driverCode');
    fake.faults.once('lost_reply', 'regenerateCode');
    fake.faults.until('offline');
    latest().regenerate.mutate();
    await until(() => callsTo('driverCode') === 2);
    answer();
    await until(({ regenerate }) => regenerate.isError);
    expect(latest().qr).toBeUndefined();
  });
});
