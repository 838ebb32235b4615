import clients from './clients/background.js';
import logs from './logs/background.js';
import messages from './messages/background.js';
import notifications from './notifications/background.js';

/**
 * What subjects do while someone is signed in, whichever screen is open:
 * `{slices, outbox, start}`, all optional. See docs/store.md.
 */
export default [clients, logs, messages, notifications];
