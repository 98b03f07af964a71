import type { PushService } from '@/services/pushTypes';

export function createFakePushService(): PushService {
  return {
    register: jest.fn(async () => 'push-token'),
    onReceive: jest.fn(() => jest.fn()),
    unregister: jest.fn(async () => undefined),
  };
}
