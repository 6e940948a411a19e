import { LocalNotifier } from './notifier';

it('delivers only what the app raises, until the handler is removed', async () => {
  const notifier = new LocalNotifier();
  const handler = jest.fn();
  const remove = notifier.onMessage(handler);
  await notifier.register();

  notifier.raise({ title: 'First', body: '' });
  remove();
  notifier.raise({ title: 'Second', body: '' });

  expect(handler.mock.calls).toEqual([[{ title: 'First', body: '' }]]);
});
