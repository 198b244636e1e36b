import { expect, test } from 'vitest';
import { onBothEngines } from '../support/engines';
import { openLessons } from '../training/lessons';

onBothEngines('the list of debts', openSchool => {
  test('holds who owes, largest first, until a package pays', async () => {
    const { school, student, flight } = await openLessons(openSchool);
    const { ok } = school.staff;
    const pilot = await school.addPerson('pilot');
    await ok.post('/log', flight({ dualMin: 620 }));
    await ok.post('/log', flight({ userId: pilot.id }));
    const owing = ({ id, name }, debtMin) => [{ id, name, debtMin }];

    const first = await ok.get('/staff/debts?limit=1');
    const next = await ok.get(`/staff/debts?cursor=${first.nextCursor}`);
    expect(first.items).toEqual(owing(pilot, 50));
    expect(next.items).toEqual(owing(student, 20));

    await ok.post('/staff/packages', { userId: student.id, purchasedMin: 60 });
    await ok.post('/staff/packages', { userId: pilot.id, purchasedMin: 45 });
    expect((await ok.get('/staff/debts')).items).toEqual(owing(pilot, 5));
  });
});
