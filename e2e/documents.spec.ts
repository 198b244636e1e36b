import { MAX_FILE_BYTES } from '@flight-school/domain/documents';
import { readFile } from 'node:fs/promises';
import {
  PDF,
  pdfOfSize,
  PNG,
  upload,
} from '../server/test/support/sampleFiles';
import { expect, expectAccessible, goOffline, pick, test } from './support';
import { expectStored } from './support/storage';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function attach(page, label, buffer) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (
    await choosing
  ).setFiles({ name: 'scan.pdf', mimeType: 'application/pdf', buffer });
}

async function download(page) {
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Open the file/ }).click();
  const file = await downloading;
  return [file.suggestedFilename(), await readFile(await file.path())];
}

async function fillLicence(page) {
  await button(page, 'Add a document').click();
  await pick(page, 'Type', 'Licence');
  await page.getByLabel('Number').fill('PPL 77');
  await page.getByRole('button', { name: /^Issued on: / }).click();
  await page.getByRole('dialog').getByText('15', { exact: true }).click();
}

test('acceptance 6: a licence with a PDF is listed, and deleting it empties the list', async ({
  school,
  openApp,
}) => {
  const page = await openApp(await school.addPerson('pilot'), 'documents');
  await expect(page.getByText('No documents yet')).toBeVisible();
  await fillLicence(page);
  await attach(page, 'Attach a file', PDF);
  await expect(page.getByText('scan.pdf')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();

  const row = page.getByRole('button', { name: 'PPL 77 Licence No expiry' });
  await expect(row).toBeVisible();
  expect(await download(page)).toEqual(['licence-ppl-77.pdf', PDF]);
  await expectAccessible(page);

  await row.click();
  await page.getByLabel('Number').fill('Half an edit');
  await button(page, 'Delete the document').click();
  await button(page, 'Cancel').click();
  await button(page, 'Delete the document').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No documents yet')).toBeVisible();
});

test('an oversized or wrong file is explained, and the form keeps its values', async ({
  school,
  openApp,
}) => {
  const pilot = await school.addPerson('pilot');
  const page = await openApp(pilot, 'documents');
  await fillLicence(page);
  await attach(page, 'Attach a file', pdfOfSize(MAX_FILE_BYTES + 1));
  await expect(page.getByText('That file is over 10 MB')).toBeVisible();

  await attach(page, 'Attach a file', Buffer.from('Not a PDF at all'));
  await expect(page.getByText('scan.pdf')).toBeVisible();
  await button(page, 'Save').click();
  await expect(
    page.getByText('but the file is not. Choose a PDF, JPEG or PNG.'),
  ).toBeVisible();
  await expect(page.getByLabel('Number')).toHaveValue('PPL 77');

  await attach(page, 'Replace', PNG);
  await expect(page.getByText('but the file is not')).toBeHidden();
  await button(page, 'Save').click();
  await expect(page.getByText('Document saved')).toBeVisible();
  expect((await pilot.ok.get('/documents')).items).toMatchObject([
    { number: 'PPL 77', file: { type: 'image/png' } },
  ]);
});

test.describe('with an expired rating', () => {
  async function addRating(school) {
    const pilot = await school.addPerson('pilot');
    const { id } = await pilot.ok.post('/documents', {
      type: 'rating',
      number: 'SEP',
      issuedOn: '2020-01-01',
      expiresOn: '2022-01-31',
    });
    await upload(pilot, id, PDF);
    return pilot;
  }
  const row = { name: 'SEP Rating Expired on 31 Jan 2022' };

  test('an edit shows in the list, which stays readable offline', async ({
    school,
    openApp,
  }) => {
    const page = await openApp(await addRating(school), 'documents');
    await page.getByRole('button', row).click();
    await button(page, 'Clear: Expires on').click();
    await button(page, 'Remove the file').click();
    await button(page, 'Save').click();
    const edited = page.getByRole('button', { name: 'SEP Rating No expiry' });
    await expect(edited).toBeVisible();
    await expect(
      page.getByRole('button', { name: /^Open the file/ }),
    ).toBeHidden();

    await expectStored(page, '"number":"SEP"');
    await goOffline(page);
    await page.reload();
    await edited.click();
    await expect(
      page.getByRole('button', { name: 'Issued on: Wed 1 Jan 2020' }),
    ).toBeVisible();
  });

  test("staff open a member's file, and other members are refused", async ({
    school,
    openApp,
  }) => {
    const path = `staff/people/${(await addRating(school)).id}/documents`;
    const office = await openApp(school.staff, path);
    await expect(office.getByText('Expired on 31 Jan 2022')).toBeVisible();
    expect(await download(office)).toEqual(['rating-sep.pdf', PDF]);
    const other = await openApp(await school.addPerson('instructor'), path);
    await expect(other.getByText('Access refused')).toBeVisible();
  });
});
