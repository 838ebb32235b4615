import {
  addDays,
  dateIn,
  DAY,
  instantAt,
  latestOf,
  timeBetween,
} from '../dates.js';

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

/** The instant that stands for `date` in a wait. Midnight would make check-ins wake the client. */
export const getMorning = (date, tz) => instantAt(date, '09:00', tz);

/** The instant from which a client is expected to log. It can be later today than `now`. */
export function getInactivityStart(
  {tz, lastLog, hasLoggedProgramme, programme, joinedAt, breaks},
  now,
) {
  const resumeTimes = breaks
    .filter(({to}) => to != null && to < dateIn(now, tz))
    .map(({to, endedAt}) => endedAt ?? getMorning(addDays(to, 1), tz));
  const start = hasLoggedProgramme
    ? null
    : latestOf(joinedAt, getMorning(programme.startDate, tz));
  return latestOf(lastLog?.completedAt, start, ...resumeTimes);
}

export const countInactiveDays = (client, now) =>
  Math.max(
    0,
    Math.floor(timeBetween(getInactivityStart(client, now), now) / DAY),
  );

/** What a client's history keeps of a decided message. */
export const firingsOf = ({fired}, firedAt) =>
  fired.map(({rule, occasion}) => ({
    ruleId: rule.id,
    type: rule.type,
    setting: settingOf(rule),
    occasion,
    firedAt,
  }));
