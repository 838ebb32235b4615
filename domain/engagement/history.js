import {addDays, DAY, instantAt, latestOf, timeBetween} from '../dates.js';

export const settingOf = (rule) => String(rule.thresholdDays ?? rule.timeOfDay);

/**
 * The latest `firedAt` or `occasion` of this rule, however it was set then, or
 * of any rule that was set the same. Null if there is none.
 */
export const lastFiring = (field, rule, {firings}) =>
  latestOf(
    ...firings
      .filter(
        ({type, ruleId, setting}) =>
          type === rule.type &&
          (ruleId === rule.id || setting === settingOf(rule)),
      )
      .map((firing) => firing[field]),
  );

/** The instant from which a client has been expected to log, and hasn't. */
export function quietSince(
  {tz, lastLog, hasLoggedProgramme, programme, joinedAt, breaks},
  now,
) {
  const returns = breaks
    .filter(({to}) => to != null)
    .map(({to, endedAt}) => endedAt ?? instantAt(addDays(to, 1), '00:00', tz))
    .filter((instant) => instant <= now);
  const start = hasLoggedProgramme
    ? null
    : latestOf(joinedAt, instantAt(programme.startDate, '00:00', tz));
  return latestOf(lastLog?.completedAt, start, ...returns);
}

export const quietDays = (client, now) =>
  Math.max(0, Math.floor(timeBetween(quietSince(client, now), now) / DAY));

/** What a client's history keeps of a decided message. */
export const firingsOf = ({fired}, firedAt) =>
  fired.map(({rule, occasion}) => ({
    ruleId: rule.id,
    type: rule.type,
    setting: settingOf(rule),
    occasion,
    firedAt,
  }));
