import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from '../launch';
import { enterAsDriver, see, signIn, tap, type } from '../user';
import { pass, requests, setScene } from './scene';

const MESSAGE = 'The stop order is wrong.';

async function writing(text: string) {
  const scene = setScene();
  await scene.open();
  await tap('Account');
  await tap('Feedback');
  await type('Your message', text);
  return scene;
}

it('sends a transporter’s message with its category and school, and keeps it through a failure', async () => {
  const { fake, school } = await writing(MESSAGE);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Problem' }));
  fake.faults.once(500, 'sendFeedback');
  await tap('Send');
  await see(/^Something went wrong on the server/);

  await tap('Send');
  await see('Feedback sent. Thank you.');
  await see('Linked schools');
  expect(fake.state.feedback).toMatchObject([
    { role: 'transporter', text: MESSAGE, category: 'problem', schoolId: school.id },
  ]);
});

async function writingAsDriver() {
  const { fake, bus } = setScene();
  await launchApp(fake);
  await enterAsDriver(fake.seed.driverCode(bus));
  await tap('Menu');
  await tap('Feedback');
  await type('Your message', MESSAGE);
  return { fake, bus };
}

it('sends a driver’s message from the Trip Board’s menu', async () => {
  const { fake, bus } = await writingAsDriver();
  await tap('Send');
  await see('Feedback sent. Thank you.');
  expect(fake.state.feedback).toMatchObject([{ role: 'driver', text: MESSAGE, busId: bus.id }]);
});

it('keeps the message of a driver whose code was regenerated, says so, and offers it after a scan', async () => {
  const { fake, bus } = await writingAsDriver();
  const code = fake.seed.regenerateCode(bus);
  await tap('Send');
  await pass(100);
  expect(screen.getByText('Ask your transporter for the new bus code.')).toBeVisible();
  await see(/^Your feedback was not sent/);

  await enterAsDriver(code);
  await tap('Menu');
  await tap('Feedback');
  await tap('Send');
  await see('Feedback sent. Thank you.');
  expect(fake.state.feedback).toMatchObject([{ text: MESSAGE }]);
});

it('shows nobody else the message of a transporter whose session ended', async () => {
  const { fake, bus } = await writing(MESSAGE);
  const mend = fake.faults.until(401);
  await tap('Send');
  await see(/^Your feedback was not sent/);
  mend();

  await enterAsDriver(fake.seed.driverCode(bus));
  await tap('Menu');
  await tap('Feedback');
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('');
});

it('counts an emoji once, as the limit does', async () => {
  await writing('🚌'.repeat(9));
  await see(/ 9 so far/);
  await tap('Send');
  await see('Write at least 10 characters.');
});

it('asks which school a message is about when none of the account’s is open', async () => {
  const { fake, school } = setScene();
  const own = ['Ash', 'Birch'].map((name) => fake.seed.school({ name }));
  await launchApp(fake);
  await signIn(fake.seed.transporter(own), school);
  await tap('Feedback');
  await type('Your message', MESSAGE);
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Birch' }));
  await tap('Send');
  await see('Feedback sent. Thank you.');
  expect(fake.state.feedback).toMatchObject([{ schoolId: own[1]!.id }]);
});

it.each([
  ['too short', '  too short  ', 'Write at least 10 characters.'],
  ['too long', 'x'.repeat(1001), 'Use at most 1000 characters.'],
])('refuses a message that is %s, and keeps it', async (_what, text, error) => {
  const { fake } = await writing(text);
  await tap('Send');
  await see(error);
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue(text, { normalizer: String });
  expect(requests(fake, 'sendFeedback')).toEqual([]);
});

it('asks before an unsent message is lost', async () => {
  await writing(MESSAGE);
  await tap('Back');
  await see('It has not been sent.');
  await tap('Keep writing');
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue(MESSAGE);

  await tap('Back');
  await tap('Discard');
  await see('Linked schools');
});

it.each(['held', 'lost_reply'] as const)(
  'does not call a message unsent when its reply is %s',
  async (fault) => {
    const { fake } = await writing(MESSAGE);
    fake.faults.once(fault, 'sendFeedback');
    await tap('Send');
    await tap('Back');
    await see('It may or may not have reached your transport office.');
  },
);

it('stores one message, as last worded, when it is sent again after a lost reply', async () => {
  const { fake } = await writing(MESSAGE);
  fake.faults.once('lost_reply', 'sendFeedback');
  await tap('Send');
  await type('Your message', `${MESSAGE} On Bus 7.`);
  await tap('Send');
  await see('Feedback sent. Thank you.');
  expect(fake.state.feedback).toMatchObject([{ text: `${MESSAGE} On Bus 7.` }]);
});

it('takes a message from a transporter who has just been unlinked from the school', async () => {
  const { fake, user } = await writing(MESSAGE);
  user.schools = [];
  await tap('Send');
  await see('Feedback sent. Thank you.');
  expect(fake.state.feedback).toMatchObject([{ text: MESSAGE, schoolId: undefined }]);
});

it('takes a message from a transporter who signs in and has no school', async () => {
  const { fake, school } = setScene();
  await launchApp(fake);
  await signIn(fake.seed.transporter([]), school);
  await tap('Feedback');
  await type('Your message', MESSAGE);
  await tap('Send');
  await see(/^No schools linked/);
  expect(fake.state.feedback).toMatchObject([{ text: MESSAGE }]);
});
