import { isOpenableLink } from '@flight-school/domain/news';
import { expect, test } from 'vitest';
import { addComment } from '../../src/features/news/comments';
import { eraseFromNews } from '../../src/features/news/erase';
import { onBothEngines } from '../support/engines';

const POST = { title: 'Runway works', body: 'Closed on **Friday**' };

onBothEngines('news', openSchool => {
  async function openWithPost() {
    const school = await openSchool();
    const student = await school.addPerson('student');
    const pilot = await school.addPerson('pilot');
    const { id } = await school.staff.ok.post('/staff/posts', POST);
    return { ...school, student, pilot, id, comments: `/posts/${id}/comments` };
  }
  const unread = async member =>
    (await member.ok.get('/notifications/unread')).news;

  test('a post notifies the others once, until it is read or deleted', async () => {
    const { staff, student, pilot, id, comments } = await openWithPost();
    expect((await student.post('/staff/posts', POST)).status).toBe(403);
    expect(await Promise.all([staff, student].map(unread))).toEqual([0, 1]);
    await student.ok.post(`/posts/${id}/read`);
    await student.ok.post(comments, { body: 'Thanks' });
    await staff.ok.put(`/staff/posts/${id}`, { ...POST, body: 'Open' });
    expect(await Promise.all([student, pilot].map(unread))).toEqual([0, 1]);
    expect(await student.ok.get(`/posts/${id}`)).toMatchObject({
      body: 'Open',
      unread: false,
      editedAt: expect.any(String),
    });
    expect((await pilot.ok.get('/posts')).items).toMatchObject([
      { authorName: staff.name, unread: true, commentCount: 1 },
    ]);

    await staff.ok.delete(`/staff/posts/${id}`);
    expect(await unread(pilot)).toBe(0);
    expect((await pilot.post(comments, { body: 'Late' })).status).toBe(404);
  });

  test('a corrected title is corrected in the inbox too', async () => {
    const { staff, pilot, id } = await openWithPost();
    await staff.ok.put(`/staff/posts/${id}`, { title: 'Mended', body: 'Text' });
    expect((await pilot.ok.get('/notifications')).items).toMatchObject([
      { refId: id, detail: { title: 'Mended' } },
    ]);
  });

  test('authors edit and delete their comments, and staff only delete', async () => {
    const { staff, student, pilot, comments } = await openWithPost();
    const write = async () =>
      `/comments/${(await student.ok.post(comments, { body: 'Hi' })).id}`;
    const [first, second] = [await write(), await write()];
    const body = '<b>*text*</b>';
    expect((await pilot.put(first, { body })).status).toBe(403);
    expect((await staff.put(first, { body })).status).toBe(403);
    expect((await pilot.delete(first)).status).toBe(403);
    for (const bad of [' ', 'x'.repeat(2001)]) {
      expect((await student.put(first, { body: bad })).status).toBe(400);
    }
    await student.ok.put(first, { body });
    await staff.ok.delete(second);
    expect((await pilot.ok.get(comments)).items).toMatchObject([
      { body, authorName: student.name, editedAt: expect.any(String) },
    ]);
    await student.ok.delete(first);
    expect((await pilot.ok.get(comments)).items).toEqual([]);
  });

  test("comments page newest first without a gap, and erasing takes one member's", async () => {
    const { services, student, pilot, id, comments } = await openWithPost();
    const bodies = Array.from({ length: 120 }, (_, index) => `No. ${index}`);
    await services.write(async unit => {
      for (const body of bodies) {
        await addComment(unit, student, id, { body });
      }
    });
    const seen = [];
    let cursor = '';
    do {
      const page = await pilot.ok.get(`${comments}?cursor=${cursor}`);
      seen.push(...page.items.map(({ body }) => body));
      cursor = page.nextCursor;
      await pilot.ok.post(comments, { body: 'Meanwhile' });
    } while (cursor);
    expect(seen).toEqual(bodies.reverse());

    await services.write(unit => eraseFromNews(unit, student.id, text => text));
    expect((await pilot.ok.get(`/posts/${id}`)).commentCount).toBe(3);
  });
});

test.each([
  ['https://school.example', true],
  ['HTTP://school.example', true],
  ['mailto:desk@school.example', true],
  ['tel:+48220000000', true],
  ['flightschool://wallet', false],
  ['data:text/html,https://school.example', false],
  ['file:///notes.txt', false],
  ['//school.example', false],
])('the link %s opens: %s', (url, opens) => {
  expect(isOpenableLink(url)).toBe(opens);
});
