import { expect, test } from './support/fixtures';

const ADD_CASES = [
  {
    timezoneId: 'America/Chicago',
    time: '2027-03-09T23:30:00-06:00',
    dayName: 'Wed 10',
    weekStart: '2027-03-08',
    day: 2,
  },
  {
    timezoneId: 'Europe/Berlin',
    time: '2027-06-14T00:30:00+02:00',
    dayName: 'Mon 14',
    weekStart: '2027-06-14',
    day: 0,
  },
];

for (const { timezoneId, time, dayName, weekStart, day } of ADD_CASES) {
  test(`in ${timezoneId}, ${dayName} is day ${day} of the week of ${weekStart}`, async ({
    server,
    openPhone,
  }) => {
    const user = await server.createUser();
    const phone = await openPhone({
      user,
      timezoneId,
      time,
      path: '/recipes/chana-masala',
    });

    await phone.tap('Add to week');
    await phone.tap(dayName, 'checkbox');
    await phone.tap('Add 1 meal');

    await expect
      .poll(
        async () => (await user.get(`/week-plans/${weekStart}`)).body.entries,
      )
      .toMatchObject([{ day, recipeId: 'chana-masala' }]);
  });
}

test('the week in which the clocks go back has seven distinct dates', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    timezoneId: 'America/New_York',
    time: '2027-11-03T12:00:00-04:00',
    path: '/planner',
  });

  await expect(phone.findByRole('tab', /\d/)).toHaveText([
    'Mon1',
    'Tue2',
    'Wed3',
    'Thu4',
    'Fri5',
    'Sat6',
    'Sun7',
  ]);
  await phone.tap('Next week');
  await expect(phone.findText('8–14 Nov')).toBeVisible();
});

test('Monday morning in Sydney shows the new week while it is Sunday in UTC', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    timezoneId: 'Australia/Sydney',
    time: '2027-05-03T07:00:00+10:00',
    path: '/planner',
  });

  await expect(phone.findText('3–9 May')).toBeVisible();
  await expect(phone.findText('MondayToday')).toBeVisible();
});
