import { expect, expectAccessible, goOffline, test } from './support';
import { addLessonCast, button, MORNING } from './support/booking';

test.use({ schoolOptions: { now: MORNING } });

const title = page => page.getByRole('button', { name: /Go to a date$/ });

async function drag(page, from, distance) {
  const box = await from.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distance, y, { steps: 8 });
  await page.mouse.up();
}

test('each kind of cell is named, and other members stay anonymous', async ({
  school,
  openApp,
}) => {
  const { aircraft, spare, student, instructor, bookLesson } =
    await addLessonCast(school);
  const pilot = await school.addPerson('pilot', { name: 'Pat Private' });
  await bookLesson(2, '10:00', '11:00');
  await pilot.ok.post('/bookings', {
    aircraftId: aircraft.id,
    ...school.span(2, '11:15', '12:30'),
  });
  await instructor.ok.post('/bookings', {
    aircraftId: spare.id,
    ...school.span(2, '13:00', '14:00'),
  });
  await school.staff.ok.post('/blocks', {
    aircraftId: spare.id,
    ...school.span(2, '09:00', '12:00'),
    reason: 'Oil change',
  });

  const page = await openApp(student, `calendar?date=${school.day(2)}`);
  for (const name of [
    'SP-ONE, Yours, 10:00–11:00, Requested, Sam Learner, Ida Teacher',
    'Ida Teacher, Yours, 10:00–11:00, Requested, Sam Learner, SP-ONE',
    'SP-ONE, Booked, 11:15–12:30',
    'SP-ONE, Free, 12:30–13:00',
    'Ida Teacher, Booked, 13:00–14:00',
    'SP-TWO, Blocked, 09:00–12:00, Oil change',
  ]) {
    await expect(button(page, name)).toBeVisible();
  }
  // A quarter of an hour is too short to book.
  await expect(button(page, /^SP-ONE, Free, 11:00/)).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'SP-ONE, Booked, 11:15–12:30').click();
  await expect(page.getByRole('dialog')).toContainText(
    'Fri 14 Jun, 11:15–12:30',
  );
  await expect(page.locator('body')).not.toContainText('Private');

  const desk = await openApp(school.staff, `calendar?date=${school.day(2)}`);
  await button(desk, 'SP-ONE, Booked, 11:15–12:30, Pat Private').click();
  await expect(
    desk.getByRole('heading', { name: '11:15–12:30' }),
  ).toBeVisible();
});

test('arrows, swipes, the month, the week and Today all move the page', async ({
  school,
  openApp,
}) => {
  const { student, bookLesson } = await addLessonCast(school);
  await bookLesson(2, '10:00', '12:00');
  const page = await openApp(student, 'calendar');
  await expect(button(page, 'SP-ONE, Free, 10:00–11:00')).toBeVisible();
  await expect(button(page, 'SP-ONE, Free, 08:00–09:00')).toHaveCount(0);

  await button(page, 'Next day').click();
  await expect(title(page)).toContainText('Thursday');
  await drag(page, title(page), -90);
  await expect(title(page)).toContainText('Friday');
  // The first drag is spent on scrolling back to the morning.
  await drag(page, button(page, 'SP-TWO, Free, 09:00–10:00'), 240);
  await expect(button(page, 'SP-TWO, Free, 07:00–08:00')).toBeInViewport();
  await expect(title(page)).toContainText('Friday');
  await drag(page, button(page, 'SP-TWO, Free, 08:00–09:00'), 120);
  await expect(title(page)).toContainText('Thursday');

  await button(page, 'Show the week').click();
  await expect(title(page)).toContainText('10 Jun – 16 Jun');
  await expectAccessible(page);
  await button(
    page,
    'SP-ONE, Friday 14 June, 12 h free, you have a booking',
  ).click();
  await expect(button(page, /^SP-ONE, Yours, 10:00–12:00/)).toBeInViewport();

  await title(page).click();
  await expect(
    page.getByRole('radio', { name: /14 June 2030, has entries/ }),
  ).toBeVisible();
  await page.getByRole('radio', { name: /28 June/ }).click();
  await expect(title(page)).toContainText('28 June 2030');
  await button(page, 'Today').click();
  await expect(title(page)).toContainText('12 June 2030');

  await button(page, 'Legend').click();
  await expect(page.getByRole('dialog')).toContainText('Europe/Warsaw');
  await expectAccessible(page);
});

test('labels and hours stay pinned while 35 rows scroll on a small phone', async ({
  school,
  openApp,
}) => {
  for (let index = 10; index < 45; index++) {
    await school.addAircraft({ registration: `SP-A${index}` });
  }
  const page = await openApp(school.staff, `calendar?date=${school.day(1)}`, {
    viewport: { width: 320, height: 568 },
  });
  await button(page, 'SP-A10, Free, 07:00–08:00').hover();
  await expect(page.getByText('SP-A44')).toHaveCount(0);
  await page.mouse.wheel(0, 3000);
  const cell = button(page, 'SP-A44, Free, 20:00–21:00');
  await cell.scrollIntoViewIfNeeded();

  await expect(page.getByText('SP-A44')).toBeInViewport();
  await expect(page.getByText('20:00', { exact: true })).toBeInViewport();
  const { width, height } = await cell.boundingBox();
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
});

test('the open calendar refreshes, asking whether its week has changed', async ({
  school,
  openApp,
}) => {
  const { student, instructor, bookLesson } = await addLessonCast(school);
  const page = await openApp(student, 'more');
  await page.clock.install();
  await page.goto(`calendar?date=${school.day(2)}`);
  await expect(button(page, 'SP-ONE, Free, 10:00–11:00')).toBeVisible();

  const unchanged = page.waitForResponse(
    reply => reply.url().includes('from=2030-06-10') && reply.status() === 304,
  );
  await page.clock.fastForward(21_000);
  expect((await unchanged).request().headers()['if-none-match']).toBeTruthy();

  const { id } = await bookLesson(2, '10:00', '11:00');
  await instructor.ok.post(`/bookings/${id}/confirm`, {});
  await page.clock.fastForward(21_000);
  await expect(
    button(page, 'SP-ONE, Yours, 10:00–11:00, Sam Learner, Ida Teacher'),
  ).toBeVisible();
});

test('a booking over two nights shows on each of its days', async ({
  school,
  openApp,
}) => {
  const { aircraft } = await addLessonCast(school);
  const pilot = await school.addPerson('pilot');
  await pilot.ok.post('/bookings', {
    aircraftId: aircraft.id,
    start: school.at(3, '18:00'),
    end: school.at(5, '09:00'),
  });
  const page = await openApp(pilot, `calendar?date=${school.day(3)}`);
  for (const freeHours of [11, 0, 12]) {
    await expect(
      button(page, /^SP-ONE, Yours, Sat 15 Jun, 18:00 – Mon 17 Jun, 09:00/),
    ).toBeVisible();
    await expect(button(page, /^SP-ONE, Free/)).toHaveCount(freeHours);
    await button(page, 'Next day').click();
  }
});

test('a withdrawn aircraft keeps its row only for those who booked it', async ({
  school,
  openApp,
}) => {
  const { aircraft, student, bookLesson } = await addLessonCast(school);
  await bookLesson(2, '10:00', '11:00');
  await school.staff.ok.patch(`/staff/aircraft/${aircraft.id}`, {
    active: false,
  });
  const path = `calendar?date=${school.day(2)}`;

  const other = await openApp(await school.addPerson('pilot'), path);
  await expect(other.getByText('SP-TWO')).toBeVisible();
  await expect(button(other, /^SP-ONE/)).toHaveCount(0);

  const page = await openApp(student, path);
  await expect(button(page, /^SP-ONE/)).toHaveCount(1);
  await button(page, /^SP-ONE, Yours/).click();
  await expect(page.getByRole('alert')).toContainText('out of service');
});

test('offline after a restart, two weeks can be read and booking is blocked', async ({
  school,
  openApp,
}) => {
  const { student, bookLesson } = await addLessonCast(school);
  await bookLesson(0, '12:00', '13:00');
  const { id } = await bookLesson(7, '14:00', '15:00');
  const page = await openApp(student, 'calendar');
  await expect(button(page, /^SP-ONE, Yours, 12:00/)).toBeVisible();
  for (const stored of [id, '2030-06-23']) {
    await expect
      .poll(async () =>
        JSON.stringify(await page.context().storageState({ indexedDB: true })),
      )
      .toMatch(new RegExp(`cache-[^\\]]*${stored}`));
  }

  await page.clock.setSystemTime(MORNING);
  await goOffline(page);
  await page.reload();
  await expect(page.getByText(/^Offline\. Updated/)).toBeVisible();
  await expect(button(page, /^SP-ONE, Yours, 12:00/)).toBeVisible();
  await title(page).click();
  await page.getByRole('radio', { name: /19 June/ }).click();
  await button(page, /^SP-ONE, Yours, 14:00/).click();
  await expect(
    page.getByRole('heading', { name: '14:00–15:00' }),
  ).toBeVisible();
  await expect(button(page, 'Cancel')).toBeDisabled();
  await button(page, 'Back').click();

  await button(page, 'SP-TWO, Free, 16:00–17:00').click();
  await expect(page.getByRole('alert')).toContainText('You are offline');
  await expect(button(page, 'Book')).toBeDisabled();
});

test('going offline gives the age of the last refresh, even one that changed nothing', async ({
  school,
  openApp,
}) => {
  const { student } = await addLessonCast(school);
  const page = await openApp(student, 'more');
  await page.clock.install();
  await page.goto('news');
  await expect(page.getByText('No news yet')).toBeVisible();

  await page.clock.fastForward('30:00');
  const refreshed = page.waitForResponse(/\/posts/);
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
  );
  await (await refreshed).finished();
  await goOffline(page);
  await page.clock.fastForward('01:05');
  await expect(page.getByRole('status')).toContainText(
    /Updated (just now|1 minute ago)/,
  );
});

test('a covered calendar is out of reach, and returns as it was left', async ({
  school,
  openApp,
}) => {
  const { student } = await addLessonCast(school);
  const page = await openApp(student, `calendar?date=${school.day(2)}`);
  const evening = page.getByLabel('SP-ONE, Free, 19:00–20:00');
  await evening.click();
  await expect(evening).toBeHidden();
  await button(page, 'Back').click();
  await expect(evening).toBeInViewport();

  await page.getByRole('tab', { name: 'More' }).click();
  await expect(evening).toBeHidden();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(evening).toBeInViewport();
});

for (const { date, hours, cell, booked } of [
  {
    date: '2031-03-30',
    hours: 23,
    cell: '01:00–03:00',
    booked: {
      start: '2031-03-30T00:00:00.000Z',
      end: '2031-03-30T01:00:00.000Z',
    },
  },
  // The second of the two hours that start at 02:00.
  {
    date: '2030-10-27',
    hours: 25,
    cell: '02:00–03:00',
    booked: {
      start: '2030-10-27T01:00:00.000Z',
      end: '2030-10-27T02:00:00.000Z',
    },
  },
]) {
  test(`a day of ${hours} hours is drawn and booked in the school's zone`, async ({
    school,
    openApp,
  }) => {
    await addLessonCast(school);
    await school.staff.ok.patch('/staff/school', {
      opensAt: '00:00',
      closesAt: '24:00',
    });
    const pilot = await school.addPerson('pilot', { minutes: 60 });
    const page = await openApp(pilot, `calendar?date=${date}`, {
      timezoneId: 'Pacific/Auckland',
    });
    await expect(button(page, /^SP-ONE, Free/)).toHaveCount(hours);

    await button(page, `SP-ONE, Free, ${cell}`).click();
    await expect(
      page.getByRole('radio', { name: '1 h', exact: true }),
    ).toBeChecked();
    await button(page, 'Book').click();
    await expect(
      button(page, new RegExp(`^SP-ONE, Yours, ${cell}`)),
    ).toBeVisible();
    expect((await pilot.ok.get('/bookings')).items).toMatchObject([booked]);
  });
}

test('a finger turns the page on the date, past the edge of the day and on the week', async ({
  school,
  openApp,
}) => {
  const { student } = await addLessonCast(school);
  const page = await openApp(student, 'calendar?date=2030-06-14', {
    hasTouch: true,
    isMobile: true,
  });
  const devTools = await page.context().newCDPSession(page);
  async function swipe(over, across, down = 0) {
    const box = await over.boundingBox();
    const [x, y] = [across < 0 ? 300 : 120, box.y + box.height / 2];
    const touch = (type, ...touchPoints) =>
      devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', { x, y });
    for (const share of [0.2, 0.4, 0.6, 0.8, 1]) {
      await touch('touchMove', { x: x + across * share, y: y + down * share });
    }
    await touch('touchEnd');
  }
  const firstHour = button(page, 'SP-TWO, Free, 07:00–08:00');
  await expect(firstHour).toBeInViewport();

  await swipe(title(page), -120);
  await expect(title(page)).toContainText('Saturday');
  await swipe(firstHour, 120);
  await expect(title(page)).toContainText('Friday');
  // Neither scrolling down nor scrolling the hours turns it.
  await swipe(firstHour, 70, 150);
  await swipe(firstHour, -200);
  await expect(firstHour).not.toBeInViewport();
  await expect(title(page)).toContainText('Friday');

  await page.getByText('Legend').click();
  await swipe(page.getByRole('dialog').getByRole('heading'), -120);
  await page.keyboard.press('Escape');
  await expect(title(page)).toContainText('Friday');

  await button(page, 'Show the week').click();
  await swipe(button(page, /^SP-TWO, Friday 14 June/), -120);
  await expect(title(page)).toContainText('17 Jun – 23 Jun');
});

test('a free half hour is wide enough for a thumb', async ({
  school,
  openApp,
}) => {
  const { student, bookLesson } = await addLessonCast(school);
  await bookLesson(2, '07:30', '08:30');
  const page = await openApp(student, 'calendar?date=2030-06-14');
  const gap = button(page, 'SP-ONE, Free, 07:00–07:30');
  expect((await gap.boundingBox()).width).toBeGreaterThanOrEqual(44);
});
