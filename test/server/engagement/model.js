// The follow-up rules again, as plainly as possible and sharing no code with the product.
import moment from 'moment-timezone';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

const dateAt = (ms, tz) => moment.tz(ms, tz).format('YYYY-MM-DD');
export const msAt = (date, time, tz) =>
  moment.tz(`${date} ${time}`, tz).valueOf();
export const plus = (date, days) =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

const endOf = (client) => plus(client.startDate, client.weeks * 7);
const isPaused = ({pause}, date) =>
  pause && date >= pause.from && date <= pause.to;

export const isTrainingDay = (client, date) =>
  date >= client.startDate &&
  date < endOf(client) &&
  !isPaused(client, date) &&
  client.weekdays.includes(new Date(date).getUTCDay() || 7);

function dailyDate({rule, client, now, today, earlier}) {
  return [plus(today, -1), today].find((date) => {
    const at = msAt(date, rule.timeOfDay, client.tz);
    return (
      at >= rule.createdAt &&
      at <= now &&
      now - at <= 2 * HOUR &&
      !earlier.some(({key}) => key === date)
    );
  });
}

// Each gives a key for the occasion, or nothing.
const fallsDue = {
  inactivity({rule, client, now, today, logs, isLogged, earlier}) {
    const {tz, pause} = client;
    let since =
      logs.at(-1)?.at ??
      Math.max(client.joinedAt, msAt(client.startDate, '09:00', tz));
    if (pause && today > pause.to)
      since = Math.max(since, msAt(plus(pause.to, 1), '09:00', tz));
    if (
      now - Math.max(since, ...earlier.map(({at}) => at)) <
      rule.thresholdDays * DAY
    )
      return;
    if (earlier.some(({at}) => dateAt(at, tz) >= endOf(client))) return;
    let hasMissed = false;
    for (let date = dateAt(since, tz); date < today; date = plus(date, 1)) {
      hasMissed ||=
        isTrainingDay(client, date) &&
        !isLogged(date) &&
        now >= msAt(plus(date, 1), '09:00', tz);
    }
    return (hasMissed || !rule.onlyIfMissed) && now;
  },
  due_reminder(facts) {
    const date = dailyDate(facts);
    return (
      date && isTrainingDay(facts.client, date) && !facts.isLogged(date) && date
    );
  },
  streak_praise({rule, client, today, logs, isLogged, earlier}) {
    let streak = [];
    for (let date = client.startDate; date <= today; date = plus(date, 1)) {
      if (isLogged(date)) streak.push(date);
      else if (date < today && isTrainingDay(client, date)) streak = [];
    }
    const date = streak.length % rule.thresholdDays === 0 && streak.at(-1);
    return (
      date &&
      logs.at(-1).pain < 7 &&
      !earlier.some(({key}) => key === date) &&
      date
    );
  },
  pain_check_in(facts) {
    const {client, logs, now} = facts;
    const date = dailyDate(facts);
    const hurt =
      date && logs.find((log) => log.date === plus(date, -1) && log.pain >= 7);
    return (
      hurt &&
      !client.proWritesAt.some((at) => at > hurt.at && at <= now) &&
      date
    );
  },
};

/** The `{ruleId, at}` of every message that one client should get from runs at these times. */
export function expectedMessages(client, rules, runTimes) {
  const history = [];
  const messages = [];
  for (const now of runTimes) {
    const today = dateAt(now, client.tz);
    if (today < client.startDate || isPaused(client, today)) continue;
    const logs = client.logs.filter(({at}) => at <= now);
    const isLogged = (date) => logs.some((log) => log.date === date);

    const due = rules.flatMap((rule) => {
      const kind = `${rule.type} ${rule.thresholdDays} ${rule.timeOfDay}`;
      const earlier = history.filter((entry) => entry.kind === kind);
      const key = fallsDue[rule.type]({
        rule,
        client,
        now,
        today,
        logs,
        isLogged,
        earlier,
      });
      return key ? {rule, kind, key, at: now} : [];
    });
    history.push(...due);
    due.sort((a, b) => b.rule.thresholdDays - a.rule.thresholdDays);
    for (const type of Object.keys(fallsDue)) {
      const first = due.find(({rule}) => rule.type === type);
      if (first) messages.push({ruleId: first.rule.id, at: now});
    }
  }
  return messages;
}
