import { expect, test } from 'vitest';
import { onBothEngines } from './support/engines';

onBothEngines('the main job', openSchool => {
  test('a booked, confirmed and completed flight debits the wallet and is logged', async () => {
    const school = await openSchool();
    const student = await school.addPerson('student', { minutes: 120 });
    const instructor = await school.addPerson('instructor');
    const aircraft = await school.addAircraft();
    const slot = {
      aircraftId: aircraft.id,
      instructorId: instructor.id,
      ...school.span(2, '10:00', '11:00'),
    };

    const booked = await student.post('/bookings', slot);
    expect(booked).toMatchObject({
      status: 201,
      body: { status: 'requested' },
    });
    expect(
      (await student.post('/bookings', slot)).body.alternatives,
    ).toHaveLength(3);
    const calendar = await student.ok.get(
      `/calendar?from=${school.day(0)}&to=${school.day(6)}`,
    );
    expect(calendar).toMatchObject({
      bookings: [slot],
      mine: [{ id: booked.body.id }],
    });
    expect(
      (await instructor.ok.get('/bookings?list=to_confirm')).items,
    ).toHaveLength(1);

    await instructor.ok.post(`/bookings/${booked.body.id}/confirm`);
    school.clock.set(slot.end);
    await instructor.ok.post(`/bookings/${booked.body.id}/complete`, {
      dualMin: 50,
      soloMin: 0,
      picMin: 0,
      landings: 3,
      assessment: 'good',
    });

    expect(await student.ok.get('/wallet')).toMatchObject({
      balanceMin: 70,
      heldMin: 0,
      availableMin: 70,
    });
    expect((await student.ok.get('/log')).items).toMatchObject([
      { dualMin: 50, assessment: 'good', assessorId: instructor.id },
    ]);
    expect(
      (await school.guest.ok.get('/openapi.json')).paths['/bookings'].post[
        'x-access'
      ],
    ).toBe('member');
  });
});
