import moment from 'moment-timezone';

/** "America/New_York" reads as "New York". */
export const placeOf = (tz) => tz.split('/').at(-1).replaceAll('_', ' ');

/** Two names for one time, such as Calcutta and Kolkata, don't differ. */
export function clocksDiffer(instant, tz, otherTz) {
  const [offset, otherOffset] = [tz, otherTz].map((name) =>
    moment.tz.zone(name)?.utcOffset(Date.parse(instant)),
  );
  return otherOffset !== undefined && offset !== otherOffset;
}

/** The zones that some country keeps, without the database's old aliases. */
export const zonesInUse = () => [
  'UTC',
  ...new Set(
    moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code)),
  ),
];
