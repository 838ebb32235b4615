import {STAGES} from '../clients/schema.js';
import {
  orNull,
  recordId,
  requiredText,
  timeOfDay,
  wholeNumber,
  z,
} from '../fields.js';
import {settingOf} from './history.js';
import {templateProblem, tidyTemplate} from './template.js';
import {RULE_TYPES} from './types/index.js';

export const MOST_RULES = 50;
export const THRESHOLD_RANGE = [1, 90];

const MISSING = {
  thresholdDays: 'Enter a number of days.',
  timeOfDay: 'Choose a time.',
};

export const ruleFields = z.object({
  type: z.enum(Object.keys(RULE_TYPES)),
  clientIds: z
    .union(
      [
        z.literal('all'),
        z.array(recordId).min(1, 'Choose at least one client.').max(5000),
      ],
      'Give "all", or a list of client ids.',
    )
    .default('all'),
  stage: orNull(
    z.enum(STAGES).describe('Narrows "all" to the clients at this stage'),
  ),
  thresholdDays: orNull(wholeNumber(...THRESHOLD_RANGE)),
  timeOfDay: orNull(timeOfDay),
  onlyIfMissed: z.boolean().default(false),
  messageTemplate: requiredText(1000, 'Write the message.')
    .overwrite(tidyTemplate)
    .superRefine((template, context) => {
      const message = templateProblem(template);
      if (message) context.addIssue({code: 'custom', message});
    }),
  enabled: z.boolean().default(true),
});

/** The field that this rule's type needs and lacks, with what to say; or null. */
export function missingSetting(rule) {
  const {setting} = RULE_TYPES[rule.type];
  return rule[setting] == null
    ? {field: setting, message: MISSING[setting]}
    : null;
}

/** Clears whatever this rule's type and audience don't use. */
export function tidyRule(rule) {
  const {setting} = RULE_TYPES[rule.type];
  return {
    ...rule,
    thresholdDays: null,
    timeOfDay: null,
    [setting]: rule[setting],
    onlyIfMissed: rule.type === 'inactivity' && rule.onlyIfMissed,
    stage: rule.clientIds === 'all' ? rule.stage : null,
  };
}

export const ruleSchema = ruleFields.superRefine((rule, context) => {
  const missing = missingSetting(rule);
  if (missing)
    context.addIssue({
      code: 'custom',
      path: [missing.field],
      message: missing.message,
    });
});

/** A rule starts afresh when it is switched on or retimed, so a time already past isn't acted on. */
export const activeSinceOf = (rule, saved, now) =>
  saved?.enabled &&
  saved.type === rule.type &&
  settingOf(saved) === settingOf(rule)
    ? saved.activeSince
    : now;
