import { Linking } from 'react-native';

/** Opens this app's page in the system's settings, and says whether it could. */
export function openAppSettings(): Promise<boolean> {
  return Linking.openSettings().then(
    () => true,
    () => false,
  );
}
