import { screen } from '@testing-library/react-native';

import { buildPage, mockApi, pressControl, renderScreen } from '@/testing';
import { buildBalance, COAT } from '@/testing/orderFixtures';

import { EarningsScreen } from './EarningsScreen';

const RECORD = { id: 'record-1', amountMinor: 1890, createdAt: '2027-01-01T12:00:00Z' };

beforeEach(() => {
  mockApi.onGet('/earnings').reply(200, buildBalance(1500));
  mockApi.onGet('/earnings/commissions').reply(200, buildPage([]));
  mockApi
    .onGet('/earnings/withdrawals')
    .reply(200, buildPage([{ ...RECORD, status: 'paid', ibanMasked: 'DE•• •••• 3000' }]));
});

it('says how far the balance is from the minimum', async () => {
  renderScreen(EarningsScreen);

  expect(await screen.findByText('Earn €5.00 more to make a withdrawal')).toBeOnTheScreen();
});

it('suggests posting a look when nothing has sold', async () => {
  const { onNavigate } = renderScreen(EarningsScreen);

  await pressControl('Post a look');

  expect(onNavigate).toHaveBeenCalledWith('PostComposer', undefined);
});

it('opens the look that earned a commission', async () => {
  const commission = { ...RECORD, status: 'pending', lookId: 'look-1', product: COAT, saleMinor: 18900 };
  mockApi.onGet('/earnings/commissions').reply(200, buildPage([commission]));
  const { onNavigate } = renderScreen(EarningsScreen);

  await pressControl('Wool coat, €18.90, Pending');

  expect(onNavigate).toHaveBeenCalledWith('LookDetail', { lookId: 'look-1' });
});

it('lists withdrawals by masked IBAN', async () => {
  renderScreen(EarningsScreen);

  await pressControl('Withdrawals', 'tab');

  expect(await screen.findByText('DE•• •••• 3000')).toBeOnTheScreen();
});
