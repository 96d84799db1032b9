/** Returns the IANA name of the zone in which `Date` computes local times. */
export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
