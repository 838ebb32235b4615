// A rule type is a module with these members. `client` is described in ../decide.js.
//
//   setting                               the rule's field that tunes it
//   isCheckIn                             whether its message expects an answer
//   chanceAt(rule, client, now)           a cheap first look, without the schedule:
//                                         null, or what `confirm` goes on from
//   scheduleSince(rule, client, now)      the first date of the schedule that it reads
//   confirm(rule, client, now, chance)    null, or {occasion, days?, workouts?}; one
//                                         message is sent for each occasion
//   nextChance(rule, client, now)         when to look again if nothing is logged, or null
import * as dueReminder from './dueReminder.js';
import * as inactivity from './inactivity.js';
import * as painCheckIn from './painCheckIn.js';
import * as streakPraise from './streakPraise.js';

export const RULE_TYPES = {
  inactivity,
  due_reminder: dueReminder,
  streak_praise: streakPraise,
  pain_check_in: painCheckIn,
};
