import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { DeviceAuthentication } from '@/ports/system.port';

export const authentication: DeviceAuthentication = {
  async isAvailable() {
    // isEnrolledAsync covers only biometrics, not the passcode.
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  },

  async authenticate({ prompt, cancel }) {
    const result = await authenticateAsync({ promptMessage: prompt, cancelLabel: cancel });
    return result.success;
  },
};
