import { EMULATOR_FUNCTIONS_URL } from '../../dev/emulators/emulatorConfig';
import { setUpTestApp } from '../fixtures/testApp';

setUpTestApp();

test.each([
  ['getLegalPage/privacy?lang=en', 'Muscat Governorate'],
  ['open311/v2/services.xml', '<service_code>roads-pothole</service_code>'],
])('the built functions serve %s', async (path, expectedText) => {
  const response = await fetch(`${EMULATOR_FUNCTIONS_URL}/${path}`);

  expect(await response.text()).toContain(expectedText);
});
