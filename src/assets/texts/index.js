import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import accounts from './accounts.js';
import clientChecklist from './clientChecklist.js';
import clients from './clients.js';
import common from './common.js';
import device from './device.js';
import engagement from './engagement.js';
import exercises from './exercises.js';
import history from './history.js';
import imports from './imports.js';
import invites from './invites.js';
import logs from './logs.js';
import measures from './measures.js';
import media from './media.js';
import messages from './messages.js';
import notes from './notes.js';
import notifications from './notifications.js';
import privacy from './privacy.js';
import programmes from './programmes.js';
import progress from './progress.js';
import teams from './teams.js';
import templates from './templates.js';
import today from './today.js';

// A text's key starts with its file's name: t('common.save').
const translation = {
  accounts,
  clientChecklist,
  clients,
  common,
  device,
  engagement,
  exercises,
  history,
  imports,
  invites,
  logs,
  measures,
  media,
  messages,
  notes,
  notifications,
  privacy,
  programmes,
  progress,
  teams,
  templates,
  today,
};

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation}},
  initAsync: false,
  // React never reads text as markup.
  interpolation: {escapeValue: false},
});

export default i18next;
