import { useEffect, useState } from 'react';
import type { PermissionName } from '../services/interfaces';
import { useAppStateListener } from './useAppStateListener';
import { useServices } from './useServices';

export type PermissionStatus = 'pending' | 'granted' | 'denied';

/** Prompts once `isNeeded` is true, and checks again when the user returns from Settings. */
export function usePermission(name: PermissionName, isNeeded: boolean): PermissionStatus {
  const { permissions } = useServices();
  const [status, setStatus] = useState<PermissionStatus>('pending');
  const shouldPrompt = isNeeded && status === 'pending';

  useEffect(() => {
    if (shouldPrompt) {
      permissions.requestPermission(name).then(
        isGranted => setStatus(isGranted ? 'granted' : 'denied'),
        () => setStatus('denied'),
      );
    }
  }, [name, permissions, shouldPrompt]);

  // Both systems restart the app when access is revoked, so only a grant needs detecting.
  useAppStateListener(appStatus => {
    if (appStatus === 'active' && status === 'denied') {
      permissions.hasPermission(name).then(
        isGranted => setStatus(isGranted ? 'granted' : 'denied'),
        () => setStatus('denied'),
      );
    }
  });

  return status;
}
