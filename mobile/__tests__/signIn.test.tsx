import { screen } from '@testing-library/react-native';
import { launchApp, press, type } from './support/app';
import { PASSWORD, startRealSchool } from './support/realSchool';
let school;
beforeAll(async () => {
  school = await startRealSchool();
});
afterAll(() => school.close());
test('signs in', async () => {
  const p = await school.addPerson('student');
  await launchApp(school);
  await press('Sign in');
  await type('E-mail', p.email);
  await type('Password', PASSWORD);
  await press('Sign in');
  await press('More', 'tab');
  expect(await screen.findByText('Profile and settings')).toBeTruthy();
});
