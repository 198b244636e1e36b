import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, press, type } from './support/app';
import { picker } from './support/nativeFiles';
import { scheduled } from './support/nativeScheduler';
import { startRealSchool } from './support/realSchool';

let school;
let student;
beforeAll(async () => {
  school = await startRealSchool();
  student = await school.addPerson('student');
  await student.ok.post('/documents', {
    type: 'medical',
    number: 'MED-7',
    issuedOn: '2024-01-01',
    expiresOn: await school.day(7),
  });
});
afterAll(() => school.close());

test("acceptance 5: the phone's scheduler gets the reminder for the day of expiry", async () => {
  await launchApp(school, student);
  expect(await screen.findByText('Expires in 7 days')).toBeTruthy();
  expect(await screen.findByLabelText('Notifications, 1 unread')).toBeTruthy();
  const { start } = await school.span(7, '09:00', '10:00');
  await waitFor(() =>
    expect([...scheduled.values()].at(-1)).toMatchObject({
      title: expect.stringMatching(/^Medical certificate expires on/),
      trigger: { timestamp: Date.parse(start) },
    }),
  );
});

test('with file access denied, the document is saved without a file', async () => {
  picker.pick.mockRejectedValue(new Error('Permission denial'));
  await launchApp(school, student);
  await press(/MED-7/);
  await type('Number', 'MED-8');
  const attach = await screen.findByRole('button', { name: 'Attach a file' });
  await act(() => fireEvent.press(attach));
  expect(await screen.findByText(/save the document without it/)).toBeTruthy();
  await press('Save');
  expect(await screen.findByText('Document saved')).toBeTruthy();
  expect((await student.ok.get('/documents')).items).toMatchObject([
    { number: 'MED-8', fileUrl: null },
  ]);
});
