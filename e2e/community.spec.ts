import { addComment } from '../server/src/features/news/comments';
import { expect, expectAccessible, test } from './support';
import { button, shown } from './support/hours';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const agree = (page, name) => button(page.getByRole('dialog'), name).click();

test('staff set a challenge, a student joins, and an instructor puts them in the ranking', async ({
  school,
  openApp,
}) => {
  const student = await school.addPerson('student', { name: 'Ada Lis' });
  const desk = await openApp(school.staff, 'more');
  await button(desk, 'Challenges').click();
  await button(desk, 'Add a challenge').click();
  await field(desk, 'Title').fill('Spot landing');
  await field(desk, 'Points').fill('25');
  await expectAccessible(desk);
  await button(desk, 'Save').click();
  await expect(shown(desk, '25 points')).toBeVisible();

  const phone = await openApp(student, 'challenges');
  await button(phone, 'Join: Spot landing').click();
  await expect(shown(phone, 'Joined')).toBeVisible();
  await expectAccessible(phone);

  const judge = await openApp(
    await school.addPerson('instructor'),
    'challenges',
  );
  await button(judge, /25 points/).click();
  await button(judge, 'Mark done: Ada Lis').click();
  await expect(button(judge, 'Undo: Ada Lis')).toBeVisible();
  await expectAccessible(judge);

  await button(phone, 'Season ranking').click();
  await expect(shown(phone, '1. Ada Lis')).toBeVisible();
  await expect(shown(phone, '25 pts')).toBeVisible();
  await expectAccessible(phone);

  await button(judge, 'Undo: Ada Lis').click();
  await agree(judge, 'Undo');
  await expect(button(judge, 'Mark done: Ada Lis')).toBeVisible();
  await button(desk, /25 points/).click();
  await button(desk, 'Edit').click();
  await button(desk, 'Delete the challenge').click();
  await agree(desk, 'Delete');
  await expect(shown(desk, 'No current challenges')).toBeVisible();
});

test('a post reaches the dashboard, and a member comments, edits and deletes', async ({
  school,
  openApp,
}) => {
  const student = await school.addPerson('student');
  const desk = await openApp(school.staff, 'news');
  await button(desk, 'Write a post').click();
  await field(desk, 'Title').fill('Runway works');
  await field(desk, 'Text').fill('Closed on **Friday**');
  await expect(shown(desk, 'Preview')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Publish').click();
  await expect(shown(desk, '0 comments')).toBeVisible();

  const page = await openApp(student);
  await expect(button(page, /Unread news/)).toContainText('1');
  await button(page, /Unread news/).click();
  await expect(page.getByText('New', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await button(page, /Runway works/).click();
  await button(page, 'Write a comment').click();
  await field(page, 'Your comment').fill('<i>All</i> **day**?');
  await expectAccessible(page);
  await button(page, 'Send').click();
  await button(page, 'Edit your comment').click();
  await expect(field(page, 'Your comment')).toHaveValue('<i>All</i> **day**?');
  await field(page, 'Your comment').fill('<i>All</i> **week**?');
  await button(page, 'Save').click();
  await expect(page.getByText(/· edited$/)).toBeVisible();
  await expect(shown(page, '<i>All</i> **week**?')).toBeVisible();
  await expectAccessible(page);
  await button(page, /Delete the comment/).click();
  await agree(page, 'Delete');
  await expect(shown(page, 'Be the first to comment')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(button(page, /Unread news/)).toContainText('0');

  await button(desk, /Runway works/).click();
  await button(desk, 'Edit the post').click();
  await button(desk, 'Delete the post').click();
  await agree(desk, 'Delete');
  await expect(shown(desk, 'No news yet')).toBeVisible();
});

test('the inbox opens a post whose HTML stays text and whose picture is only a link', async ({
  school,
  openApp,
}) => {
  const student = await school.addPerson('student');
  const picture = `${school.origin}/apron.png`;
  await school.staff.ok.post('/staff/posts', {
    title: 'Markup',
    body: `<img src="${picture}x"> <b>raw</b>\n\n![Apron](${picture}) [Desk](tel:+48220000000) [Wallet](flightschool://wallet)`,
  });
  const page = await openApp(student, 'notifications');
  const requested = [];
  page.on('request', request => requested.push(request.url()));
  await button(page, /Markup/).click();
  await expect(page.getByText('<b>raw</b>')).toBeVisible();
  await expect(page.getByText('[Wallet](flightschool://wallet)')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Desk' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Wallet' })).toHaveCount(0);
  await expectAccessible(page);
  expect(requested.filter(url => url.includes('apron'))).toEqual([]);
  const opened = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'Apron', exact: true }).click();
  await expect(await opened).toHaveURL(picture);
});

test('5,000 comments come a page at a time', async ({ school, openApp }) => {
  const { staff, services } = school;
  const { id } = await staff.ok.post('/staff/posts', {
    title: 'Busy',
    body: 'Discuss',
  });
  await services.write(async unit => {
    for (let number = 1; number <= 5000; number++) {
      await addComment(unit, staff, id, { body: `Remark ${number}` });
    }
  });
  const page = await openApp(staff, `news/${id}`);
  await shown(page, 'Remark 5000').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText(/^Remark 48\d\d$/).first()).toBeAttached({
      timeout: 200,
    });
  }).toPass({ intervals: [50] });
  expect(await page.getByText(/^Remark/).count()).toBeLessThan(60);
});
