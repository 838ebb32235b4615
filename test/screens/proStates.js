const openRecordMenu = (name) => [{button: 'Client options'}, {menuitem: name}];
const EDITOR_PATH = 'clients/:sam/programmes/:programmeId';

const states = {
  clients: {path: 'clients'},
  'clients-empty': {user: 'newPro', path: 'clients'},
  'clients-invited': {path: 'clients', steps: [{button: /^Invited/}]},
  'clients-loading': {path: 'clients', network: 'pending'},
  'clients-error': {path: 'clients', network: 'failing'},
  'clients-offline': {path: 'clients', network: 'offline'},
  'clients-long-name': {user: 'longNamePro', path: 'clients'},
  invite: {path: 'invite'},
  'invite-invalid': {path: 'invite', steps: [{button: 'Create invite'}]},
  import: {path: 'import'},

  record: {path: 'clients/:sam'},
  'record-invited': {path: 'clients/:invitedId'},
  'record-no-programme': {path: 'clients/:priya'},
  'record-paused': {path: 'clients/:henrik'},
  'record-archived': {path: 'clients/:grace'},
  'record-forbidden': {path: 'clients/:diego'},
  'record-long-name': {user: 'longNamePro', path: 'clients/:longNameClient'},
  'record-menu': {path: 'clients/:sam', steps: [{button: 'Client options'}]},
  'record-stage': {path: 'clients/:sam', steps: openRecordMenu('Change stage')},
  'record-pause': {path: 'clients/:sam', steps: openRecordMenu('Pause')},
  'record-archive': {path: 'clients/:sam', steps: openRecordMenu('Archive')},
  'record-details': {path: 'clients/:sam/details'},
  'record-progress': {path: 'clients/:sam/progress'},
  'record-messages': {path: 'clients/:ben/messages'},
  'record-access': {path: 'clients/:sam/access'},
  'record-notes': {
    path: 'clients/:sam/notes',
    steps: [{button: 'Earlier text'}],
  },
  'record-new-measure': {
    path: 'clients/:priya/progress',
    steps: [{button: 'Add measure'}, {button: /^Something else/}],
  },
  'record-care-team': {path: 'clients/:sam/care-team'},
  'record-hand-over': {
    path: 'clients/:noor/care-team',
    steps: [{button: 'Hand over'}],
  },
  log: {path: 'logs/:otherLogId'},
  'clinic-log': {path: 'clients/:sam/log'},

  editor: {path: EDITOR_PATH},
  'editor-new': {path: 'clients/:priya/programmes/new'},
  'editor-exercises': {path: EDITOR_PATH, steps: [{button: /^Add exercises/}]},
  'editor-dose': {path: EDITOR_PATH, steps: [{button: /^Step-up/}]},
  'editor-progression': {
    path: EDITOR_PATH,
    steps: [{button: /^Step-up/}, {button: /kg each week/}],
  },
  review: {
    path: EDITOR_PATH,
    steps: [
      {button: /^Step-up/},
      {button: 'Decrease Sets'},
      {button: 'Publish'},
    ],
  },
  'copy-from-client': {
    path: 'clients/:priya',
    steps: [{button: 'Copy from a client'}],
  },
  'review-unchanged': {path: `${EDITOR_PATH}/publish`},
  history: {path: 'clients/:sam/history'},
  version: {path: 'clients/:sam/history/:programmeId/2'},

  library: {path: 'library'},
  'library-empty': {user: 'newPro', path: 'library'},
  'library-templates': {path: 'library', steps: [{tab: 'Templates'}]},
  exercise: {path: 'exercises/:exerciseId'},
  'exercise-new': {path: 'exercises/new'},
  template: {path: 'templates/:templateId'},
  'template-apply': {
    path: 'templates/:templateId',
    steps: [{button: 'Use for clients'}],
  },

  rules: {path: 'rules'},
  'rules-empty': {user: 'newPro', path: 'rules'},
  rule: {path: 'rules/:ruleId'},
  'rule-new': {path: 'rules/new'},

  messages: {path: 'messages'},
  'messages-empty': {user: 'newPro', path: 'messages'},
  thread: {user: 'jonas', path: 'messages/:threadId'},

  settings: {path: 'settings'},
  team: {path: 'settings/team'},
  'team-empty': {user: 'newPro', path: 'settings/team'},
  profile: {path: 'settings/profile'},
  deletion: {path: 'settings/deletion'},
};

export default {prefix: 'pro', defaultUser: 'maya', states};
