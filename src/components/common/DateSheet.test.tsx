import { waitFor } from '@testing-library/react-native';

import { fakeServices, renderScreen } from '@/testing';

import { DateSheet } from './DateSheet';

test.each([
  ['2027-05-13', [['2027-05-13']]],
  [null, []],
])('a system dialog that resolves to %s reports %j', async (date, expectedCalls) => {
  const onChange = jest.fn();
  const onClose = jest.fn();
  fakeServices.openDateDialog = jest.fn(async () => date);

  renderScreen(<DateSheet isOpen title="First day" value="2027-05-01" onChange={onChange} onClose={onClose} />);
  await waitFor(() => expect(onClose).toHaveBeenCalled());

  expect(onChange.mock.calls).toEqual(expectedCalls);
});
