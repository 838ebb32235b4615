import accounts from './accounts.js';
import clients from './clients.js';
import engagement from './engagement.js';
import exercises from './exercises.js';
import history from './history.js';
import imports from './imports.js';
import invites from './invites.js';
import logs from './logs.js';
import messages from './messages.js';
import privacy from './privacy.js';
import programmes from './programmes.js';
import progress from './progress.js';
import teams from './teams.js';
import templates from './templates.js';
import today from './today.js';

/** Every screen of the app. docs/app.md describes an entry. */
export default [
  accounts,
  clients,
  engagement,
  exercises,
  history,
  imports,
  invites,
  logs,
  messages,
  privacy,
  programmes,
  progress,
  teams,
  templates,
  today,
].flat();
