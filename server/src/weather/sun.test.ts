import { minuteMs } from '@petri/contract/berlinTime';
import type { SunTimes } from '@petri/contract/weather';
import { expect, test } from 'vitest';
import { sunTimesFor } from './sun';

const berlin = { id: 'berlin', lat: 52.52, lng: 13.405 };
const sylt = { id: 'sylt', lat: 55.0167, lng: 8.4333 };

// Dawn, sunrise, sunset and dusk in UTC, computed with astronomy-engine 2.1.19.
test.each([
  [sylt, '2027-06-21', ['01:48', '02:47', '20:09', '21:08']],
  [sylt, '2027-12-22', ['07:04', '07:50', '15:00', '15:45']],
  [berlin, '2027-03-28', ['04:17', '04:51', '17:33', '18:08']],
  [berlin, '2027-10-31', ['05:24', '06:00', '15:39', '16:15']],
])('sun times at %j on %s agree with an ephemeris', (place, day, expected) => {
  const [{ civilDawn, sunrise, sunset, civilDusk }] = sunTimesFor(place, [Date.parse(day)]) as [SunTimes];
  [civilDawn, sunrise, sunset, civilDusk].forEach((time, index) => {
    expect(Math.abs(Date.parse(time!) - Date.parse(`${day}T${expected[index]}Z`))).toBeLessThan(minuteMs);
  });
});

test('at 00:10 the sun times are today’s, not yesterday’s', () => {
  const [today] = sunTimesFor(berlin, [Date.parse('2027-06-21T00:10+02:00')]);
  expect(today).toMatchObject({ date: '2027-06-21', sunrise: expect.stringMatching(/^2027-06-21T02:4/) });
});

test('a day without sunset has no made-up one', () => {
  const [day] = sunTimesFor({ id: 'tromsø', lat: 69.68, lng: 18.92 }, [Date.parse('2027-06-21')]);
  expect(day).toMatchObject({ civilDawn: null, sunrise: null, sunset: null, civilDusk: null });
});
