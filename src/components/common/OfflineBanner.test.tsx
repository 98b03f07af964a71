import { act, fireEvent, screen } from '@testing-library/react-native';

import { enqueuePlanCreation } from '@/hooks/wardrobe/planMutations';
import { showToast } from '@/stores/toastStore';
import { mockApi, pressControl, pressDialogButton, renderScreen, setOnline } from '@/testing';
import { buildPlan } from '@/testing/wardrobe';

import { OfflineBanner } from './OfflineBanner';

const addPlan = (title: string) => act(() => enqueuePlanCreation(buildPlan({ id: title, title })));

beforeEach(() => {
  renderScreen(<OfflineBanner />);
});

test('counts the changes that wait for a connection', async () => {
  setOnline(false);

  await addPlan('Berlin');
  await addPlan('Lisbon');

  expect(screen.getByText("You're offline. 2 changes waiting.")).toBeOnTheScreen();
});

test('a toast appears below the banner', () => {
  setOnline(false);
  fireEvent(screen.getByText("You're offline"), 'layout', { nativeEvent: { layout: { width: 400, height: 52 } } });

  act(() => showToast('Copied'));

  expect(screen.getByTestId('toast')).toHaveStyle({ top: 108 });
});

test("shows a rejected change with the server's message", async () => {
  mockApi.onPost('/plans').reply(400, { code: 'invalid', message: 'A plan can last up to 90 days.' });
  await addPlan('Berlin');

  await pressControl("1 change couldn't be saved");

  expect(screen.getByText('Add Berlin')).toBeOnTheScreen();
  expect(screen.getByText('A plan can last up to 90 days.')).toBeOnTheScreen();
});

test('a change that keeps failing can be discarded', async () => {
  mockApi.onPost('/plans').reply(500);
  await addPlan('Berlin');
  await pressControl("Can't sync yet. 1 change waiting.");

  await pressControl('Discard');
  await pressDialogButton('Discard');

  expect(screen.queryByText(/waiting/)).toBeNull();
});
