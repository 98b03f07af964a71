import { buildCartLine, COAT } from '@/testing/orderFixtures';

import { getStockProblem } from './cart';

test.each([
  ['2100-01-01T00:00:00Z', 'Not on sale yet'],
  ['2020-01-01T00:00:00Z', null],
])('a line of a drop that starts at %s has the problem %j', (dropStartsAt, expected) => {
  expect(getStockProblem(buildCartLine({ ...COAT, isDrop: true, dropStartsAt }))).toBe(expected);
});
