import { Platform } from 'react-native';
import { check, openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { Permissions } from '../interfaces';

export function createPhonePermissions(): Permissions {
  const systemPermissions =
    Platform.OS === 'ios'
      ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
      : { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO };

  return {
    requestPermission: async name => (await request(systemPermissions[name])) === RESULTS.GRANTED,
    hasPermission: async name => (await check(systemPermissions[name])) === RESULTS.GRANTED,
    openSystemSettings: () => openSettings('application'),
  };
}
