import { formatCountdown } from './drops';

test.each([
  [1, '00:00:01'],
  [86_399, '23:59:59'],
  [86_400, '1d 00:00:00'],
  [267_276, '3d 02:14:36'],
])('a countdown of %i seconds reads %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});
