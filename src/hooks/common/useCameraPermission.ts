import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getServices } from '@/services/registry';
import type { PermissionResult } from '@/services/types';

/** Requests the permission on mount, and reads it again when the user returns from the system settings. */
export function useCameraPermission() {
  const [permission, setPermission] = useState<PermissionResult | 'pending'>('pending');
  useEffect(() => {
    const { camera } = getServices();
    void camera.requestPermission().then(setPermission);
    return focusManager.subscribe((isFocused) => {
      if (isFocused) void camera.getPermission().then(setPermission);
    });
  }, []);
  return permission;
}
