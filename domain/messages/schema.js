import {
  date,
  deviceId,
  instant,
  orNull,
  requiredText,
  text,
  timeOfDay,
  wholeNumber,
  z,
} from '../fields.js';

const MESSAGE_LENGTH = 4000;

export const messageText = text(MESSAGE_LENGTH);

/** A message's place in its thread, counted from 1. */
export const messageSeq = wholeNumber(0, 2 ** 31 - 1);

export const messageSchema = z
  .object({
    clientMsgId: requiredText(64).describe(
      'An id of your own; sending it again posts nothing new',
    ),
    text: messageText.default(''),
    imageUrl: orNull(requiredText(200)).describe('From POST /uploads'),
    logId: orNull(deviceId).describe('The workout log that it quotes'),
  })
  .refine((message) => message.text !== '' || message.imageUrl !== null, {
    path: ['text'],
    error: 'Write a message or add a photo.',
  });

export const readSchema = z.object({
  upTo: z
    .union(
      [messageSeq, z.guid(), instant],
      'Give a message’s seq, id or sentAt.',
    )
    .describe('The seq, id or sentAt of the last message read'),
});

export const awayNoticeSchema = z.object({
  text: text(200).describe('Empty for none'),
  until: orNull(date).describe('The last day on which it shows'),
});

export const quietHoursSchema = z
  .object({from: timeOfDay, to: timeOfDay})
  .refine(({from, to}) => from !== to, {
    path: ['to'],
    error: 'Choose an end that differs from the start.',
  });

export const notificationSettingsSchema = z.object({
  push: z.boolean(),
  email: z.boolean(),
  messages: z.boolean(),
  reminders: z.boolean(),
  programmeChanges: z.boolean(),
  painFlags: z.boolean(),
  quietHours: quietHoursSchema.nullable(),
});

export const deviceTokenSchema = z.object({
  token: z
    .string()
    .regex(/^[ -~]{1,2000}$/, 'Use 1 to 2,000 plain ASCII characters.'),
  platform: z.enum(['ios', 'android']),
});
