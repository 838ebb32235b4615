import {
  date,
  email,
  line,
  personName,
  phoneNumber,
  text,
  z,
} from '../fields.js';

/** In the order in which a client goes through them. */
export const STAGES = ['rehab', 'return_to_activity', 'performance'];

export const STATUSES = ['active', 'invited', 'archived'];

export const ONSET_KINDS = ['injury', 'surgery'];

export const OUTCOMES = [
  'goals_met',
  'self_managing',
  'referred',
  'stopped',
  'other',
];

/** The outcome of a record that holds what the wrong person entered. */
export const DETACHED = 'detached';
/** The outcome of a second invite's record that is kept for its clinic logs. */
export const MERGED = 'merged';

/** Whether another record has replaced this one, which then can't be restored. */
export const isSuperseded = ({outcome}) =>
  outcome === DETACHED || outcome === MERGED;

export const MOST_CONDITIONS = 12;

export const conditionSchema = z.object({
  code: text(16).toUpperCase().default(''),
  title: line(120, 'Give the condition a title.'),
});

export const profileSchema = z.object({
  stage: z.enum(STAGES),
  goals: text(1000),
  precautions: text(1000),
  phone: phoneNumber,
  onsetKind: z.enum(ONSET_KINDS),
  onsetDate: date.nullable(),
  conditionTags: z.array(conditionSchema).max(MOST_CONDITIONS),
});

export const OWN_ADDRESS = 'This is your own address. Enter your client’s.';

export const inviteSchema = z.object({name: personName, email});

export const archiveSchema = z.object({
  outcome: z.enum(OUTCOMES, 'Choose an outcome.'),
});
