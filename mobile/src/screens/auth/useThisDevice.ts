import { useRuntime } from '../../api/runtime';
import { useAppSelector } from '../../store';

/** What this phone tells of itself when someone tries to sign in. */
export function useThisDevice() {
  return {
    deviceName: useRuntime().ports.deviceName,
    deviceKeys: useAppSelector(state => state.device.keys),
  };
}
