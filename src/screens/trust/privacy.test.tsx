import { screen, waitFor } from '@testing-library/react-native';

import type { DataExport, DeletionSummary } from '@/api/generated/api.schemas';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { SettingsScreen } from '@/screens/social/SettingsScreen';
import { useAuthStore } from '@/stores/authStore';
import {
  fakeServices,
  fillField,
  listRequestBodies,
  mockApi,
  pressControl,
  pressDialogButton,
  renderScreen,
  TEST_USER,
} from '@/testing';
import { buildOrder } from '@/testing/orderFixtures';

import { DataExportScreen } from './DataExportScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';

const READY_EXPORT: DataExport = {
  id: 'export-1',
  status: 'ready',
  downloadUrl: '/me/export/export-1/archive',
  byteCount: 11_400_000,
  createdAt: '2027-01-01T12:00:00Z',
  expiresAt: '2027-01-08T12:00:00Z',
};

function renderDeletion(summary: Partial<DeletionSummary> = {}) {
  mockApi.onGet('/me/deletion').reply(200, { openOrders: [], availableMinor: 0, pendingMinor: 0, ...summary });
  return renderScreen(DeleteAccountScreen);
}

async function confirmDeletion(typedText: string) {
  await pressControl('Delete my account');
  await fillField('Username', typedText);
  await pressControl('Delete for good');
}

test('the privacy notice opens before sign-in', async () => {
  const { onNavigate } = renderScreen(WelcomeScreen);

  await pressControl('Privacy notice');

  expect(onNavigate).toHaveBeenCalledWith('PrivacyNotice', undefined);
});

test('withdrawn photo consent is no longer offered', async () => {
  mockApi.onDelete('/me/photo-consent').reply(200, { ...TEST_USER, photoConsentAt: null });
  renderScreen(SettingsScreen);

  await pressControl('Withdraw photo consent');
  await pressDialogButton('Withdraw');

  await waitFor(() => expect(screen.queryByText('Withdraw photo consent')).not.toBeOnTheScreen());
});

describe('data export', () => {
  test('a request shows that the copy is being prepared', async () => {
    mockApi.onPost('/me/export').reply(202, { ...READY_EXPORT, status: 'preparing', downloadUrl: null });
    renderScreen(DataExportScreen);

    await pressControl('Request my data');

    expect(await screen.findByText('Packing your copy')).toBeOnTheScreen();
  });

  test('a ready copy goes to the share sheet', async () => {
    mockApi.onGet('/me/export').reply(200, READY_EXPORT);
    renderScreen(DataExportScreen);

    await pressControl('Download (12 MB)');

    expect(fakeServices.sharing.shareFile).toHaveBeenCalledWith('file:///downloads/twirl-data.zip', 'application/zip');
  });

  test('a failed copy can be requested again', async () => {
    mockApi.onGet('/me/export').reply(200, { ...READY_EXPORT, status: 'failed', downloadUrl: null });
    renderScreen(DataExportScreen);

    expect(await screen.findByRole('button', { name: 'Request my data' })).toBeEnabled();
  });
});

describe('account deletion', () => {
  test('the unpaid balance is shown first', async () => {
    renderDeletion({ availableMinor: 4500, pendingMinor: 1250 });

    expect(await screen.findByText(/You'll lose €57.50/)).toBeOnTheScreen();
  });

  test('an open order links to its details', async () => {
    const order = buildOrder();
    const { onNavigate } = renderDeletion({ openOrders: [order] });

    await pressControl(order.store.name);

    expect(onNavigate).toHaveBeenCalledWith('OrderDetail', { orderId: 'order-1' });
  });

  test('it is not offered when the orders and balance cannot be loaded', async () => {
    renderScreen(DeleteAccountScreen);

    await screen.findByRole('button', { name: /Retry|Try again/ });

    expect(screen.queryByRole('button', { name: 'Delete my account' })).not.toBeOnTheScreen();
  });

  test('another username sends nothing', async () => {
    renderDeletion();

    await confirmDeletion('ine');

    expect(listRequestBodies('post', '/me/deletion')).toEqual([]);
  });

  test('the own username deletes the account and signs out', async () => {
    mockApi.onPost('/me/deletion', { handle: 'ines' }).reply(204);
    renderDeletion();

    await confirmDeletion('@Ines ');

    expect(useAuthStore.getState().status).toBe('signedOut');
  });

  test('a failed request is shown and keeps the session', async () => {
    mockApi.onPost('/me/deletion').networkError();
    renderDeletion();

    await confirmDeletion('ines');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(useAuthStore.getState().status).toBe('signedIn');
  });
});
