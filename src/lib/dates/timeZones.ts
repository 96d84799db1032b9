import { type RawTimeZone, rawTimeZones } from '@vvo/tzdb';

import { foldText } from '@/lib/matching/foldText';

// The list is bundled because Hermes does not implement Intl.supportedValuesOf.

type TimeZoneOption = {
  id: string;
  /** Every IANA name in the same country with the same clock, including id. */
  aliases: readonly string[];
  title: string;
  subtitle: string;
};

function findZone(timeZoneId: string | null): RawTimeZone | undefined {
  return (
    rawTimeZones.find((zone) => zone.name === timeZoneId) ??
    rawTimeZones.find((zone) => zone.group.some((alias) => alias === timeZoneId))
  );
}

/** The list omits UTC and GMT, each of which also has a name with the prefix `Etc/`. */
function getCanonicalId(timeZoneId: string): string {
  return findZone(timeZoneId)?.name ?? timeZoneId.replace('Etc/', '');
}

function splitWords(text: string): string[] {
  return (
    foldText(text)
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? []
  );
}

function matchesWords(zone: RawTimeZone, queryWords: string[]): boolean {
  const { alternativeName, abbreviation, dstAbbreviation, countryName, mainCities, group } = zone;
  const zoneWords = splitWords(
    [alternativeName, abbreviation, dstAbbreviation, countryName, ...mainCities, ...group].join(' '),
  );
  return queryWords.every((queryWord) => zoneWords.some((zoneWord) => zoneWord.startsWith(queryWord)));
}

/** `Eastern Time (Detroit)` for `America/Detroit`. An unlisted timeZoneId is returned unchanged. */
export function formatTimeZone(timeZoneId: string): string {
  const zone = findZone(timeZoneId);
  const city = timeZoneId.slice(timeZoneId.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return zone ? `${zone.alternativeName} (${city})` : timeZoneId;
}

/** True for aliases, and for two zones of one country that have the same clock. */
export function isSameTimeZone(timeZoneId: string, otherTimeZoneId: string): boolean {
  return getCanonicalId(timeZoneId) === getCanonicalId(otherTimeZoneId);
}

/** Returns the zones that match query, those in the country of nearbyTimeZoneId first. */
export function searchTimeZones(query: string, nearbyTimeZoneId: string | null): TimeZoneOption[] {
  const queryWords = splitWords(query);
  const countryCode = findZone(nearbyTimeZoneId)?.countryCode;
  const zones = rawTimeZones.filter((zone) => matchesWords(zone, queryWords));

  return [
    ...zones.filter((zone) => zone.countryCode === countryCode),
    ...zones.filter((zone) => zone.countryCode !== countryCode),
  ].map((zone) => ({
    id: zone.name,
    aliases: zone.group,
    title: zone.alternativeName,
    subtitle: `${zone.mainCities.slice(0, 2).join(', ')} · ${zone.countryName}`,
  }));
}
