import {
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  pick,
  test,
} from './support';
import {
  button,
  editRecord,
  expectBadge,
  heading,
  openRecord,
  readCrm,
  row,
  saveForm,
  standInOf,
  WITH_STAND_IN,
} from './support/crm';

const choice = (page, name) => page.getByRole('radio', { name, exact: true });
const lead = (name, status = 'new') => ({
  name,
  status,
  contact: '',
  source: '',
});

test('with no CRM the staff area says so, and a record reads "Saved"', async ({
  school,
  openApp,
}) => {
  const page = await openApp(school.staff, 'staff');
  await expect(page.getByText('No CRM is connected.')).toBeVisible();
  await page.getByRole('button', { name: 'Clients' }).click();
  await expect(page.getByText('No clients yet')).toBeVisible();
  await button(page, 'New client').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Required')).toBeVisible();
  await expectAccessible(page);

  await saveForm(page, { Name: 'Aeroklub Łąka', Contact: '+48 600 100 200' });
  await expectBadge(page, 'Saved');
  await expect(button(page, 'Call')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, 'Aeroklub Łąka')).toBeVisible();
});

test.describe('with a CRM', () => {
  test.use({ schoolOptions: WITH_STAND_IN });

  test('a lead moves along the pipeline by single taps, and once won becomes a client', async ({
    school,
    openApp,
  }) => {
    const crm = standInOf(school);
    crm.add('lead', { ...lead('Ada Lis'), contact: 'ada@mail.example' });
    crm.add('lead', lead('Bo Ek', 'lost'));
    await readCrm(school);
    const page = await openApp(school.staff, 'staff/leads');
    await expect(choice(page, 'All · 2')).toBeVisible();
    await expect(choice(page, 'New · 1')).toBeVisible();
    await expectAccessible(page);

    for (const status of ['Contacted', 'Intro booked', 'Won']) {
      await button(page, `Move Ada Lis to ${status}`).click();
    }
    await button(page.getByRole('dialog'), 'Make a client').click();
    await expect(choice(page, 'New · 0')).toBeVisible();
    await choice(page, 'Won · 1').click();
    await expect(row(page, 'Bo Ek')).toBeHidden();

    await row(page, 'Ada Lis').click();
    await button(page, 'Open the client').click();
    await expectBadge(page, 'Synced');
    expect(crm.all('client')).toMatchObject([
      { name: 'Ada Lis', contact: 'ada@mail.example' },
    ]);
    expect(crm.all('lead')[0].status).toBe('won');
  });

  test('invoices are read-only, filter by status and client, and total by currency', async ({
    school,
    openApp,
  }) => {
    const crm = standInOf(school);
    const [ada, bo] = ['Ada Lis', 'Bo Ek'].map(name =>
      crm.add('client', { name, contact: '' }),
    );
    for (const [number, clientCrmId, amountMinor, currency, days, status] of [
      ['INV/1', ada, 100_010, 'PLN', -1, 'issued'],
      ['INV/2', ada, 20_020, 'PLN', 0, 'issued'],
      ['INV/3', bo, 5_000, 'EUR', 3, 'issued'],
      ['INV/4', ada, 99_900, 'PLN', -9, 'paid'],
    ]) {
      crm.add('invoice', {
        number,
        clientCrmId,
        amountMinor,
        currency,
        status,
        dueOn: school.day(days),
      });
    }
    await readCrm(school);
    const page = await openApp(school.staff, 'staff/invoices');
    await expect(page.getByText(/Unpaid in PLN\D*1,200\.30$/)).toBeVisible();
    await expect(page.getByText('Unpaid in EUR€50.00')).toBeVisible();
    await expectAccessible(page);

    await page.getByRole('searchbox').fill('bo ek');
    await expect(choice(page, 'All · 1')).toBeVisible();
    await button(page, 'Clear the search').click();
    await pick(page, 'Client', 'Ada Lis');
    await expect(choice(page, 'All · 3')).toBeVisible();
    await choice(page, 'Overdue · 1').click();
    await expect(row(page, 'INV/2')).toBeHidden();
    await row(page, 'INV/1').click();
    await expectBadge(page, 'Overdue');
    await expect(button(page, 'Edit')).toBeHidden();

    await row(page, 'Ada Lis').click();
    await expect(page.getByRole('button', { name: /INV\/\d/ })).toHaveText([
      /INV\/1/,
      /INV\/2/,
      /INV\/4/,
    ]);
    await expectAccessible(page);
  });

  test('a service request is tied to an aircraft and worked through to done', async ({
    school,
    openApp,
  }) => {
    await school.addAircraft({ registration: 'SP-ABC' });
    const page = await openApp(school.staff, 'staff/service-requests');
    await button(page, 'New service request').click();
    await pick(page, 'Aircraft', 'SP-ABC');
    await saveForm(page, { Title: 'Left brake' });
    await choice(page, 'Done').click();
    await expectBadge(page, 'Done');
    await expectBadge(page, 'Synced');
    expect(standInOf(school).all('serviceRequest')).toMatchObject([
      { title: 'Left brake', aircraftRegistration: 'SP-ABC', status: 'done' },
    ]);
  });

  test('a project and its tasks are made offline, and "my tasks" shows only mine', async ({
    school,
    openApp,
  }) => {
    const crm = standInOf(school);
    const colleague = await school.addPerson('staff', { name: 'Iga Bąk' });
    const page = await openApp(school.staff, 'staff/projects');
    await expect(page.getByText('No projects yet')).toBeVisible();
    await goOffline(page);
    await button(page, 'New project').click();
    await saveForm(page, { Name: 'Open day' });
    for (const [title, assignee] of [
      ['Print flyers', school.staff],
      ['Order food', colleague],
    ]) {
      await button(page, 'New task').click();
      await pick(page, 'Assignee', assignee.name);
      await saveForm(page, { Title: title });
      await expectBadge(page, 'Pending');
      await button(page, 'Back').click();
      await expect(row(page, title)).toContainText(assignee.name);
    }

    await page.goto('staff/tasks');
    await button(page, 'Move Print flyers to Doing').click();
    await expect(row(page, 'Order food')).toBeHidden();
    await choice(page, "Everyone's").click();
    await goOnline(page);
    await expect(row(page, 'Order food')).toContainText('Synced', {
      timeout: 20_000,
    });
    await expect(row(page, 'Print flyers')).toContainText('Synced');
    await expectAccessible(page);

    const [{ crmId: projectCrmId }] = crm.all('project');
    expect(
      crm.all('task').sort((a, b) => a.title.localeCompare(b.title)),
    ).toMatchObject([
      {
        title: 'Order food',
        projectCrmId,
        assigneeEmail: colleague.email,
        status: 'todo',
      },
      {
        title: 'Print flyers',
        projectCrmId,
        assigneeEmail: school.staff.email,
        status: 'doing',
      },
    ]);
  });

  test('a record that breaks our rules in one field can still be edited in another', async ({
    school,
    openApp,
  }) => {
    const crm = standInOf(school);
    const source = 'x'.repeat(300);
    crm.add('lead', { ...lead('Ada Lis'), source });
    await readCrm(school);
    const page = await openApp(school.staff, 'staff/leads');
    await openRecord(page, 'Ada Lis');
    await editRecord(page, { Name: 'Ada Sowa' });
    await expectBadge(page, 'Synced');
    expect(crm.all('lead')).toMatchObject([{ name: 'Ada Sowa', source }]);
  });

  test('10,000 leads are all searchable, with few rows drawn', async ({
    school,
    openApp,
  }) => {
    test.slow();
    const crm = standInOf(school);
    for (let n = 0; n < 10_000; n++) {
      crm.add('lead', lead(`Lead ${String(n).padStart(4, '0')}`));
    }
    await readCrm(school);
    const page = await openApp(school.staff, 'staff/leads');
    await expect(choice(page, 'All · 10000')).toBeVisible({ timeout: 60_000 });
    expect(await page.getByText(/^Lead \d+$/).count()).toBeLessThan(60);
    await page.getByRole('searchbox').fill('9876');
    await button(page, 'Move Lead 9876 to Contacted').click();
    await expect(choice(page, 'Contacted · 1')).toBeVisible();
  });

  test('a link to no record says so', async ({ school, openApp }) => {
    const page = await openApp(school.staff, 'staff/record/lead/none');
    await expect(page.getByText('This record is gone')).toBeVisible();
    await page.goto('staff/record/planet/none');
    await expect(page.getByText('This record is gone')).toBeVisible();
    await expect(heading(page, 'Lead')).toBeHidden();
  });
});
