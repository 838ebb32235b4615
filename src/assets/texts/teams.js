export default {
  title: 'Team',
  you: 'You',
  owner: 'Owner',

  settings: {
    pro: 'Working together',
    client: 'Your care',
    noTeam: 'Share clients and templates',
    inviteCount_one: '1 invite',
    inviteCount_other: '{{count}} invites',
  },

  benefits: {
    clients: {
      title: 'Look after clients together',
      text: 'Add a teammate to a client’s care team. Joining a team shows them no client until you do.',
    },
    cover: {
      title: 'Cover for each other',
      text: 'Hand over one client or all of them, with their follow-up rules.',
    },
    templates: {
      title: 'Share templates',
      text: 'Build a programme once, and let the whole team start from it.',
    },
  },
  create: {
    title: 'Create a team',
    name: 'Team name',
    nameHint: 'Your clinic or studio, for example.',
    submit: 'Create team',
  },
  rename: 'Rename team',

  received: {
    title: 'Join {{teamName}}?',
    message:
      '{{invitedByName}} ({{invitedByEmail}}) has invited you. Your clients stay yours alone until you add a teammate.',
    messageInTeam:
      '{{invitedByName}} ({{invitedByEmail}}) has invited you. To join, leave your current team first.',
    accept: 'Join team',
    decline: 'Decline',
    joined: 'You’ve joined {{teamName}}',
  },

  members: {
    title: 'Members · {{count}}',
    sharedClients_one: '1 client shared with you',
    sharedClients_other: '{{count}} clients shared with you',
    removeLabel: 'Remove {{name}}',
    removeTitle: 'Remove {{name}}?',
    removeMessage:
      'They lose the team’s notes and shared templates, and keep their account and their own clients.',
    removeFromCareTeams_one: 'Also remove them from the client you share',
    removeFromCareTeams_other:
      'Also remove them from the {{count}} clients you share',
    removeFromCareTeamsHint: 'Otherwise they can still open those records.',
    removed: '{{name}} has been removed',
  },

  invites: {
    title: 'Invite a colleague',
    email: 'Colleague’s email',
    emailHint: 'They don’t need a Stepwell account yet.',
    send: 'Send invite',
    sent: 'Invite on its way to {{email}}',
    pending: 'Invited · {{count}}',
    expires: 'Invite lasts until {{date}}',
    menu: 'Options for {{email}}',
    resend: 'Send again',
    revoke: 'Revoke invite',
    revoked: 'Invite revoked',
  },

  leave: {
    action: 'Leave team',
    title: 'Leave {{name}}?',
    member:
      'You keep your clients and your own notes. You lose your teammates’ notes and shared templates.',
    owner:
      'Another member becomes the owner. You keep your clients and your own notes, and lose your teammates’ notes and shared templates.',
    lastMember:
      'You’re its only member, so the team and its invites are deleted. You keep your clients and your own notes, and lose any notes by former members.',
  },

  careTeam: {
    title: 'Care team',
    explained:
      'Everyone here can open {{name}}’s record and messages. {{name}} can see who is on it.',
    teammates: 'Add a teammate',
    addLabel: 'Add {{name}}',
    added: '{{name}} has joined the care team',
    removeMessage:
      'They lose access to {{clientName}}’s record and messages straight away.',
    leave: 'Leave care team',
    leaveTitle: 'Leave {{name}}’s care team?',
    leaveMessage:
      'You lose access to this record and its messages straight away.',
    left: 'You’ve left {{name}}’s care team',
    lastMember:
      'You’re the only professional here, so you can hand over but not leave.',
    noTeammates: {
      title: 'No teammates yet',
      message:
        'Invite a colleague to your team, and you can add them here or hand over to them.',
      action: 'Go to Team',
    },
  },

  myCareTeam: {
    title: 'Your care team',
    explained:
      'These professionals can see your programme, your progress and your messages.',
    message: 'Send a message',
    empty: {
      title: 'Nobody is on your care team',
      message:
        'A professional can invite you with the email address you sign in with.',
    },
  },

  handOver: {
    many: 'Hand over clients',
    manyHint: 'For a holiday, or for good',
    chooseClients: 'Choose who to hand over',
    continue_zero: 'Continue',
    continue_one: 'Continue with 1 client',
    continue_other: 'Continue with {{count}} clients',
    action: 'Hand over',
    clients_one: '{{name}}',
    clients_other: '{{count}} clients',
    to: 'Hand over to',
    stay: 'Stay on the care team',
    stayHints: {
      on: 'You keep access, ready for when you’re back.',
      off: 'Otherwise you lose access until a teammate hands back.',
    },
    copyRules: 'Copy my follow-up rules',
    copyRulesHint_one:
      'Your teammate gets the rule that applies, so its messages carry on.',
    copyRulesHint_other:
      'Your teammate gets the {{count}} rules that apply, so their messages carry on.',
    shareNotes: 'Share my earlier notes',
    shareNotesHint:
      'Otherwise your teammate can’t read the notes that you wrote before joining the team.',
    done: '{{clients}} handed over to {{name}}',
  },
  takeBack: {
    title: 'Take clients back',
    from: 'From {{name}}',
    effect: '{{name}} loses access to those you choose.',
    action_zero: 'Take back',
    action_one: 'Take back 1 client',
    action_other: 'Take back {{count}} clients',
    done_one: '1 client taken back from {{name}}',
    done_other: '{{count}} clients taken back from {{name}}',
  },
};
