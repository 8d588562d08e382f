const PREFIX = 'device:';

/** A storage key that outlasts signing out. Every other key is wiped then. */
export function deviceKey(name: string): string {
  return PREFIX + name;
}

export function isDeviceKey(key: string): boolean {
  return key.startsWith(PREFIX);
}
