import { listReleases } from '../../server/test/support/releases';
import { expect, goOffline, goOnline, test } from '../support';
import { standInOf } from '../support/crm';
import { button, fact, shown } from '../support/hours';
import { preparePhone, withRememberedCrm } from './phone';

const SENT = { timeout: 30_000 };

for (const { version, now, phones, schoolFrom } of listReleases()) {
  test.describe(`the phones of ${version}`, () => {
    test.use({
      schoolOptions: { ...schoolFrom('sqlite'), extend: withRememberedCrm },
    });

    async function startOffline(school, openApp, { email, storage }, locale) {
      const person = await school.person(email);
      const page = await preparePhone(openApp, person, {
        now,
        storage,
        locale,
      });
      await goOffline(page);
      return { person, page };
    }

    test("a student's reads and choices open offline, and the theory queue is sent", async ({
      school,
      openApp,
    }) => {
      // On a Polish phone, English words show that the chosen language was kept.
      const { person, page } = await startOffline(
        school,
        openApp,
        phones.student,
        'pl-PL',
      );
      await page.goto('settings');
      await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
      await page.goto('wallet');
      await expect(fact(page, 'Balance')).toContainText('9 h 20 min');
      for (const [path, name] of [
        ['calendar?date=2030-06-07', /^SP-.*Yours, 12:00–13:00/],
        ['log', /55\smin.*Good/],
        ['documents', /^Open the file: Medical/],
        ['theory', /Meteorology/],
      ]) {
        await page.goto(path);
        await expect(button(page, name), path).toBeVisible();
      }
      await page.goto('theory/saved');
      await expect(shown(page, 'Meteorology question 0?')).toBeVisible();
      await page.goto('theory/attempts');
      await expect(shown(page, 'Waiting to upload')).toBeVisible();

      await goOnline(page);
      await expect(shown(page, 'Waiting to upload')).toBeHidden(SENT);
      expect((await person.ok.get('/theory/attempts')).items).toMatchObject([
        { subject: 'Meteorology', correct: 1 },
        {},
      ]);
      expect((await person.ok.get('/theory/saved')).questionIds).toHaveLength(
        2,
      );
    });

    test("a staff member's conflict notice, queued edit and draft open offline, and are sent", async ({
      school,
      openApp,
    }) => {
      const { person, page } = await startOffline(
        school,
        openApp,
        phones.staff,
      );
      const [flown] = (await person.ok.get('/bookings?list=to_close')).items;
      const inCrm = () =>
        standInOf(school)
          .all('lead')
          .map(({ name }) => name);
      await page.goto('staff/leads');
      await expect(shown(page, 'Ben edited offline')).toBeVisible();
      await page.goto('staff/sync');
      await expect(page.getByText('TheirsAda from the CRM')).toBeVisible();
      await expect(page.getByText('YoursAda from the phone')).toBeVisible();
      await page.goto(`bookings/${flown.id}/complete`);
      await expect(page.getByLabel('Remarks')).toHaveValue('Smooth turns');
      expect(inCrm()).toContain('Ben Ryś');

      await goOnline(page);
      await expect.poll(inCrm, SENT).toContain('Ben edited offline');
      await button(page, 'Complete and log').click();
      await expect(shown(page, 'Flight completed')).toBeVisible();
      const { items } = await person.ok.get(`/log?userId=${flown.userId}`);
      expect(items[0]).toMatchObject({ dualMin: 45, remarks: 'Smooth turns' });
      expect(inCrm()).toContain('Ada from the CRM');
    });
  });
}
