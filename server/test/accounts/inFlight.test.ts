import { expect, test } from 'vitest';
import { creating } from '../crm/rig';
import { onBothEngines } from '../support/engines';
import { outcome } from '../support/flying';
import { PASSWORD } from '../support/school';

onBothEngines('a write that was let in just before', open => {
  /** `overtake(step)` runs the step after the next write was let in, and before it is made. */
  async function openWithOvertaking() {
    let waiting;
    const school = await open({
      extend: services => ({
        ...services,
        async write(work) {
          const step = waiting;
          waiting = undefined;
          await step?.();
          return services.write(work);
        },
      }),
    });
    const leaver = await school.addPerson('staff');
    const overtake = step => (waiting = step);
    const overtakeWith = changes =>
      overtake(() =>
        school.staff.ok.patch(`/staff/users/${leaver.id}`, changes),
      );
    return { ...school, leaver, overtake, overtakeWith };
  }

  test.each([
    ['a deactivation', { active: false }, [401, 'unauthorized']],
    ['a demotion', { role: 'pilot' }, [403, 'forbidden']],
  ])('%s cannot undo it', async (_title, changes, refusal) => {
    const { staff, leaver, overtakeWith } = await openWithOvertaking();
    const path = `/staff/users/${leaver.id}`;
    overtakeWith(changes);
    expect(
      await outcome(leaver.patch(path, { active: true, role: 'staff' })),
    ).toEqual(refusal);
    expect(await staff.ok.get(path)).toMatchObject(changes);
  });

  test("a deactivation gets no code for a colleague's account", async () => {
    const { staff, leaver, overtakeWith } = await openWithOvertaking();
    overtakeWith({ active: false });
    expect(await outcome(leaver.post(`/staff/users/${staff.id}/code`))).toEqual(
      [401, 'unauthorized'],
    );
  });

  test('a demotion edits no staff record', async () => {
    const { staff, leaver, overtakeWith } = await openWithOvertaking();
    overtakeWith({ role: 'pilot' });
    const edits = [creating('lead', { name: 'Ola' })];
    expect((await leaver.post('/staff/sync', { edits })).status).toBe(403);
    expect((await staff.ok.get('/staff/sync')).changes).toEqual([]);
  });

  test('a password change elsewhere sets no password', async () => {
    const { staff, guest, leaver, overtake } = await openWithOvertaking();
    const { email } = leaver;
    const { code } = await staff.ok.post(`/staff/users/${leaver.id}/code`);
    const { token } = await guest.ok.post('/auth/sign-in', { email, code });
    const password = 'chosen by the owner';
    overtake(() =>
      leaver.ok.post('/auth/password', { password, currentPassword: PASSWORD }),
    );
    const late = await guest.post(
      '/auth/password',
      { password: 'chosen by another' },
      { authorization: `Bearer ${token}` },
    );
    expect(late.status).toBe(401);
    await guest.ok.post('/auth/sign-in', { email, password });
  });
});
