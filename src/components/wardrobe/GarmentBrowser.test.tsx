import { act, screen } from '@testing-library/react-native';
import { create } from 'zustand';

import { renderScreen } from '@/testing';
import { getCellStyle } from '@/testing/listCells';
import { buildGarment } from '@/testing/wardrobe';

import { GarmentBrowser } from './GarmentBrowser';

const useGarments = create(() => ({ garments: [buildGarment('Shirt'), buildGarment('Jumper')] }));

function StoreDrivenBrowser() {
  return <GarmentBrowser garments={useGarments().garments} onPress={jest.fn()} />;
}

afterEach(() => {
  jest.useRealTimers();
});

test('the tile after a removed one slides in from its old column', () => {
  jest.useFakeTimers();
  renderScreen(StoreDrivenBrowser);

  act(() => useGarments.setState({ garments: [buildGarment('Jumper')] }));
  act(() => jest.advanceTimersByTime(34));

  expect(getCellStyle(screen.getByRole('button', { name: 'Jumper' })).translateX).toBeGreaterThan(50);
});
