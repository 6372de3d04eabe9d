import type { Position } from '@petri/contract/geo';
import * as Location from 'expo-location';
import { reportError } from './crashReports';
import { storedValue } from './storedValue';

const fixTimeoutMs = 15_000;
const lastFix = storedValue<Position>('location:last', 1);

const toPosition = ({ coords }: Location.LocationObject): Position => ({
  lat: coords.latitude,
  lng: coords.longitude,
});

/** A fresh fix, or null when it is refused, off or slow. With `ask: false` it never shows the permission prompt. */
export async function currentPosition({ ask = true } = {}): Promise<Position | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const permission = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!permission.granted) return null;
    const fix = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: ask }),
      new Promise<null>((resolve) => (timer = setTimeout(resolve, fixTimeoutMs, null))),
    ]);
    if (!fix) return null;
    void lastFix.write(toPosition(fix));
    return toPosition(fix);
  } catch (error) {
    reportError(error);
    return null;
  } finally {
    clearTimeout(timer);
  }
}

/** Where the device last was, at once and without a prompt. It may be days old: never a catch's spot. */
export async function lastKnownPosition(): Promise<Position | null> {
  try {
    if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
    const fix = await Location.getLastKnownPositionAsync();
    return fix ? toPosition(fix) : await lastFix.read();
  } catch (error) {
    reportError(error);
    return null;
  }
}

/** The last fix is likely someone's spot, so it leaves with their account. */
export function forgetPosition(): Promise<void> {
  return lastFix.remove();
}
