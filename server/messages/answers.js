import {z} from '../../domain/fields.js';

export const messageAnswer = z.object({
  id: z.string(),
  threadId: z.string(),
  seq: z.number().describe('Counts from 1 in each thread, without gaps'),
  senderId: z.string().nullable(),
  senderName: z.string(),
  clientMsgId: z.string().nullable(),
  text: z.string(),
  imageUrl: z.string().nullable(),
  automated: z.boolean(),
  sentAt: z.string(),
  quote: z
    .object({
      logId: z.string(),
      workoutName: z.string(),
      dueDate: z.string(),
      effort: z.number(),
      pain: z.number(),
    })
    .nullable(),
});

const messagePreviewResponse = messageAnswer
  .omit({id: true, threadId: true, clientMsgId: true, quote: true})
  .nullable()
  .describe('With the start of its text');

export const threadSummaryAnswer = z.object({
  id: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  clientStatus: z.string(),
  memberIds: z.array(z.string()),
  unreadCount: z.number(),
  lastMessage: messagePreviewResponse,
  lastUnreadMessage: messagePreviewResponse,
});

export const threadAnswer = threadSummaryAnswer.extend({
  closed: z
    .enum(['deletion', 'no_care_team'])
    .nullable()
    .describe('Why nothing more can be sent'),
  members: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      role: z.string(),
      readUpTo: z.number(),
      awayNotice: z.string().nullable(),
    }),
  ),
});

export const awayNoticeAnswer = z.object({
  text: z.string(),
  until: z.string().nullable(),
});
