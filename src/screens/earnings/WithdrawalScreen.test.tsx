import { screen, waitFor } from '@testing-library/react-native';

import { fillField, listRequestBodies, mockApi, pressControl, renderScreen } from '@/testing';
import { buildBalance } from '@/testing/orderFixtures';

import { WithdrawalScreen } from './WithdrawalScreen';

const WITHDRAWALS_PATH = '/earnings/withdrawals';

async function submitAmount(amount: string) {
  mockApi.onGet('/earnings').reply(200, buildBalance(5000));
  const result = renderScreen(WithdrawalScreen);
  await fillField('Amount', amount);
  await fillField('Account holder', 'Inês Costa');
  await fillField('IBAN', 'DE89 3704 0044 0532 0130 00');
  await pressControl('Send request');
  return result;
}

it.each(['20,00', '20.00', '20'])('reads "%s" as 2000 cents', async (amount) => {
  mockApi.onPost(WITHDRAWALS_PATH).reply(201, { amountMinor: 2000 });

  await submitAmount(amount);

  expect(listRequestBodies('post', WITHDRAWALS_PATH)).toMatchObject([{ amountMinor: 2000 }]);
});

it.each([
  ['15.00', 'The minimum withdrawal is €20.00.'],
  ['1.000', 'Enter an amount, such as 20.00.'],
])('refuses "%s" without a request', async (amount, expectedMessage) => {
  await submitAmount(amount);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(listRequestBodies('post', WITHDRAWALS_PATH)).toEqual([]);
});

it("shows the server's IBAN error and keeps the input", async () => {
  mockApi
    .onPost(WITHDRAWALS_PATH)
    .reply(400, { code: 'invalid', message: '', fields: { iban: 'Check it for typos.' } });

  await submitAmount('20');

  expect(await screen.findByText('Check it for typos.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Account holder')).toHaveDisplayValue('Inês Costa');
});

it('repeats the idempotency key after a lost response', async () => {
  mockApi.onPost(WITHDRAWALS_PATH).timeout();
  await submitAmount('20');
  await screen.findByText(/taking too long/);

  await pressControl('Send request');

  const [firstBody, secondBody] = listRequestBodies('post', WITHDRAWALS_PATH);
  expect(firstBody.idempotencyKey).toEqual(expect.any(String));
  expect(secondBody).toEqual(firstBody);
});

it('opens the withdrawals after a request', async () => {
  mockApi.onPost(WITHDRAWALS_PATH).reply(201, { amountMinor: 2000 });

  const { onNavigate } = await submitAmount('20');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Earnings', { tab: 'withdrawals' }));
});
