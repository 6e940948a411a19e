import { act, fireEvent, screen } from '@testing-library/react-native';
import { device } from '../../test/device';
import { launchApp } from '../../test/launch';
import { scan, see, tap } from '../../test/user';
import { twoSchools } from '../../test/world';

// As on Hermes.
Reflect.deleteProperty(Intl, 'PluralRules');

async function choose(language: string) {
  await tap(new RegExp(language));
  const choice = await screen.findByRole('radio', { name: language });
  await act(async () => fireEvent.press(choice));
}

test('no screen fixes a sentence as it is imported', () => {
  jest.isolateModules(() => {
    const translate = jest.spyOn(require('@lingui/core').i18n, '_');
    require('../App');
    expect(translate.mock.calls).toEqual([]);
  });
});

test('the first of the phone’s languages that the app has is used, until another is chosen', async () => {
  const { fake } = twoSchools();
  device.languages = ['fr', 'es', 'en'];
  await launchApp(fake.connect());
  await see('Su escuela');

  await choose('हिन्दी');
  await see('आपका स्कूल');
  await launchApp(fake.connect());
  await see('आपका स्कूल');
});

test('Arabic runs right to left and has its own plurals', async () => {
  const { fake, code } = twoSchools();
  device.languages = ['ar'];
  await launchApp(fake.connect());
  await tap(/^السائق/);
  await scan(code);

  await screen.findByLabelText(/^طفلان, لا رحلة جارية/);
  expect(JSON.stringify(screen.toJSON(), ['children', 'props', 'style', 'direction'])).toContain(
    '"direction":"rtl"',
  );
});

test('a refusal is worded by its code', async () => {
  const { fake, bus, code } = twoSchools();
  fake.seed.regenerateCode(bus);
  device.languages = ['es'];
  await launchApp(fake.connect());
  await tap(/^Conductor/);
  await scan(code);

  await see('Este código de bus ya no es válido. Pida uno nuevo a su transportista.');
});

test('a transporter reads English, and Back returns to the driver’s language', async () => {
  device.languages = ['es'];
  await launchApp(twoSchools().fake.connect());
  await tap(/^Transportista/);
  await see('Find your school');

  await tap('Back');
  await see('Su escuela');
});
