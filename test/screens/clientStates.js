const player = {user: 'clara', path: 'workout/:workoutId/:date'};

const states = {
  today: {user: 'clara', path: 'today'},
  'today-high-pain': {path: 'today'},
  'today-no-programme': {user: 'priya', path: 'today'},
  'today-paused': {user: 'henrik', path: 'today'},
  'today-archived': {user: 'grace', path: 'today'},
  'today-loading': {path: 'today', network: 'pending'},
  'today-error': {path: 'today', network: 'failing'},
  'today-offline': {user: 'clara', path: 'today', network: 'offline'},
  'today-long-name': {user: 'longNameClient', path: 'today'},
  'today-too-sore': {
    user: 'clara',
    path: 'today',
    steps: [{button: 'Too sore today'}],
  },

  player,
  'player-skip': {...player, steps: [{button: 'Skip'}]},
  'player-long-name': {
    user: 'longNameClient',
    path: 'today',
    steps: [{button: /Start workout/}],
  },
  'player-finish': {
    user: 'longNameClient',
    path: 'today',
    steps: [{button: /Start workout/}, {button: 'All sets done'}],
  },

  programme: {path: 'programme'},
  'programme-empty': {user: 'priya', path: 'programme'},
  log: {path: 'logs/:logId'},
  'log-correction': {path: 'logs/:logId/correct'},

  progress: {path: 'progress'},
  'progress-empty': {user: 'priya', path: 'progress'},
  'progress-point': {
    path: 'progress',
    steps: [{button: /^Pain and effort chart/}],
  },
  'progress-table': {
    path: 'progress',
    steps: [{button: 'Pain and effort as a table'}],
  },

  messages: {path: 'messages'},
  'messages-empty': {user: 'longNameClient', path: 'messages'},
  thread: {path: 'messages', steps: [{button: /Your care team/}]},

  settings: {path: 'settings'},
  'care-team': {path: 'settings/care-team'},
  notifications: {path: 'settings/notifications'},
  'time-zone': {path: 'settings/time-zone'},
  'change-email': {path: 'settings/email'},
  passkeys: {path: 'settings/passkeys'},
  devices: {path: 'settings/devices'},
  'who-sees-what': {path: 'settings/who-sees-what'},
  deletion: {path: 'settings/deletion'},
};

export default {prefix: 'client', defaultUser: 'sam', states};
