import { buildSchedule } from './schedule';

test.each([
  {
    title: 'daylight saving time begins in Los Angeles',
    timeZone: 'America/Los_Angeles',
    acceptedAt: '2027-03-12T23:59-08:00',
    expected: ['2027-03-13', '2027-03-13T08:00:00.000Z', '2027-03-14T19:00:00.000Z'],
  },
  {
    title: 'daylight saving time ends in Auckland',
    timeZone: 'Pacific/Auckland',
    acceptedAt: '2027-04-02T00:01+13:00',
    expected: ['2027-04-03', '2027-04-02T11:00:00.000Z', '2027-04-04T00:00:00.000Z'],
  },
  {
    title: 'midnight is skipped in Santiago',
    timeZone: 'America/Santiago',
    acceptedAt: '2027-09-04T12:00-04:00',
    expected: ['2027-09-05', '2027-09-05T04:00:00.000Z', '2027-09-06T15:00:00.000Z'],
  },
  {
    title: 'the year changes in Kathmandu',
    timeZone: 'Asia/Kathmandu',
    acceptedAt: '2026-12-31T20:00+05:45',
    expected: ['2027-01-01', '2026-12-31T18:15:00.000Z', '2027-01-02T06:15:00.000Z'],
  },
])('a night keeps its local times when $title', ({ timeZone, acceptedAt, expected }) => {
  const [date, opensAt, locksAt] = expected;
  expect(buildSchedule(new Date(acceptedAt), timeZone, 1)).toEqual([{ date, opensAt, locksAt }]);
});

test('the nights are consecutive across the end of a month', () => {
  const schedule = buildSchedule(new Date('2027-02-26T12:00Z'), 'UTC', 3);
  expect(schedule.map((night) => night.date)).toEqual(['2027-02-27', '2027-02-28', '2027-03-01']);
});
