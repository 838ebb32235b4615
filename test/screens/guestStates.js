const requestCode = (email) => [
  {textbox: 'Email', value: email},
  {button: 'Email me a code'},
];
const verifyEmail = (email) => [
  ...requestCode(email),
  {textbox: '6-digit code', codeSentTo: email},
];

const states = {
  welcome: {path: 'welcome'},
  'welcome-invalid': {path: 'welcome', steps: requestCode('sam@')},
  'welcome-offline': {path: 'welcome', network: 'offline'},
  code: {path: 'welcome', steps: requestCode('sam@demo.example')},
  role: {path: 'welcome', steps: verifyEmail('new@demo.example')},
  'sign-up': {path: 'welcome/professional'},
  'sign-up-details': {
    path: 'welcome/professional',
    steps: verifyEmail('physio@demo.example'),
  },
  join: {path: 'join'},
  'join-invalid': {
    path: 'join',
    steps: [{textbox: 'Invite code', value: 'K7M4PX'}, {button: 'Continue'}],
  },
};

export default {prefix: 'guest', defaultUser: null, states};
