import {sweepRules} from '../engagement/sweep.js';
import {forgetExpired} from '../accounts/expiry.js';
import {emailQueuedInvite} from '../invites/emailing.js';
import {sendFromJob} from '../mail/send.js';
import {removeUnusedMedia} from '../media/cleanUp.js';
import {emailUnread} from '../notifications/emails.js';
import {
  retryPushes,
  sendNewPushes,
  sendWaitingPushes,
} from '../notifications/pushes.js';
import {eraseLeavers} from '../privacy/erasure.js';
import {publishScheduled} from '../programmes/scheduling.js';
import {unlockStalledJobs} from './queue.js';

/**
 * What runs every 15 minutes, in this order. Each takes the services, reads
 * what is due from their clock, and is safe to repeat or to run twice at once.
 */
export const scheduledSteps = {
  unlockStalledJobs,
  publishScheduled,
  sweepRules,
  sendWaitingPushes,
  emailUnread,
  eraseLeavers,
  removeUnusedMedia,
  forgetExpired,
};

/** What `enqueue` can name. Each takes the services and its payload. */
export const queuedTasks = {
  sendEmail: sendFromJob,
  emailQueuedInvite,
  sendNewPushes,
  retryPushes,
};
