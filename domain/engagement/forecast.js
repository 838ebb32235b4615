import {addTime, DAY, earliestOf} from '../dates.js';
import {decide} from './decide.js';
import {firingsOf} from './history.js';
import {runAfter, runAtOrAfter} from './runs.js';
import {RULE_TYPES} from './types/index.js';

const FORECAST_DAYS = 14;

/**
 * The next message that one of a client's rules will send if they log nothing
 * more: {at, values, text}, or null. It plays the coming runs with `decide`.
 */
export function nextMessage(rule, allRules, client, now) {
  const type = RULE_TYPES[rule.type];
  const horizon = addTime(now, (FORECAST_DAYS + rule.thresholdDays) * DAY);
  let rivals = allRules.filter((other) => other.type === rule.type);
  let future = client;
  let at = runAfter(now);

  while (at && at <= horizon) {
    const [message] = decide(rivals, future, at);
    if (message?.rule.id === rule.id)
      return {at, values: message.values, text: message.text};
    if (message)
      future = {
        ...future,
        firings: [...future.firings, ...firingsOf(message, at)],
      };
    rivals = rivals.map((rival) => ({...rival, lastRunAt: at}));
    const chance = earliestOf(
      ...rivals.map((rival) => type.nextChance(rival, future, at)),
    );
    at = chance && runAtOrAfter(chance);
  }
  return null;
}
