import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { sharingService } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///view.png' }));

test('a shared link is in the field that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharingService.shareLink('https://example.com/look', 'See this');

  expect(share).toHaveBeenCalledWith(
    Platform.select({
      ios: { url: 'https://example.com/look', message: 'See this' },
      android: { message: 'See this https://example.com/look' },
    }),
  );
});

test('a shared file has its MIME type', async () => {
  await sharingService.shareFile('file:///result.jpg', 'image/jpeg');

  expect(shareAsync).toHaveBeenCalledWith('file:///result.jpg', { mimeType: 'image/jpeg' });
});

test('a view is shared as a PNG file', async () => {
  await sharingService.shareView({ current: null });

  expect(shareAsync).toHaveBeenCalledWith('file:///view.png', { mimeType: 'image/png' });
});
