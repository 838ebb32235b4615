export default {
  title: 'Your data',
  download: {
    title: 'Download my data',
    about: 'Your records and photos, in one file',
    preparing: 'Preparing your file…',
  },

  whoSees: {
    title: 'Who sees what',
    about: 'Your privacy, in plain words',
    client: {
      careTeam: {
        title: 'Your care team',
        text: 'The professionals who look after you see your details, programme, workouts, pain scores, photos and messages. They can add a colleague from their team, and you can always see who is on it.',
      },
      client: {
        title: 'You',
        text: 'You see your programme, progress and messages. You can download your data or have it deleted at any time.',
      },
      notes: {
        title: 'Clinical notes',
        text: 'Professionals may keep working notes about your care. These aren’t shown in your app; ask your clinic if you would like to see them.',
      },
      others: {
        title: 'Nobody else in the app',
        text: 'Other clients and professionals can’t see you. If another professional invites you, you decide first. Stepwell records which professional opened your record, and when.',
      },
    },
    pro: {
      careTeam: {
        title: 'A client’s care team',
        text: 'Everyone on it sees that client’s record, programmes, logs and whole thread. The access history shows them who opened or changed the record.',
      },
      client: {
        title: 'Your clients',
        text: 'They see your name, your clinic’s details, what you publish, their own progress and their thread. They don’t see drafts, rules or other clients.',
      },
      notes: {
        title: 'Your notes',
        text: 'A note is seen by you, and by those on the care team who belong to the team that you wrote it in. It never shows in the client’s app.',
      },
      others: {
        title: 'Your team',
        text: 'Being in a team opens no records. Teammates see your name, your email and the templates that you share, and a client only once they are added to that care team.',
      },
    },
    places: {
      notifications: {
        title: 'Notifications and emails',
        text: 'They say who wrote, or what kind of thing happened. They never hold health details.',
      },
      device: {
        title: 'This device',
        text: 'It keeps recent records so that Stepwell works offline, and signing out clears them. On a shared computer, sign out when you finish.',
      },
      server: {
        title: 'Whoever runs the server',
        text: 'Everything travels encrypted to the server that your clinic chose. Its administrators can reach what is stored there. Stepwell has no adverts or trackers.',
      },
    },
  },

  deletion: {
    title: 'Request data deletion',
    about: 'Close your account for good',
    keepCopy: 'Want a copy first?',
    question: 'Delete your account and data?',
    effect:
      'You’ll be signed out now and can’t sign in again. Your data will be erased on {{date}}. This can’t be undone.',
    confirm: 'Delete my data',
    cancel: 'Keep my account',
    requested:
      'We have your deletion request. Your data will be erased on {{date}}.',
    underWay: 'This account is being deleted',
    client: {
      signedOut: {
        title: 'You’re signed out everywhere',
        text: 'It happens at once, and you can’t sign in again. Your messages show “Deleted user”.',
      },
      others: {
        title: 'Your care team is told',
        text: 'They can no longer change your record or write to you. They can read and export it until it is erased.',
      },
      erased: {
        title: 'Your data is erased on {{date}}',
        text: 'Your account, programmes, workouts, notes, messages and photos all go. This can’t be undone.',
      },
      kept: {
        title: 'What this doesn’t reach',
        text: 'Your clinic may hold its own records, exports and backups outside Stepwell. Ask the clinic about those.',
      },
    },
    pro: {
      signedOut: {
        title: 'You’re signed out everywhere',
        text: 'It happens at once, and you can’t sign in again. Your rules and invites stop, and your messages show “Deleted user”.',
      },
      others: {
        title: 'You leave every care team',
        text: 'Clients who have nobody else are archived and told. To keep their care going, hand them over to a colleague first.',
      },
      erased: {
        title: 'Your data is erased on {{date}}',
        text: 'Your account, library, templates, rules and private notes go, with the text and photos of your messages. This can’t be undone.',
      },
      kept: {
        title: 'What stays, without your name',
        text: 'Clients keep their programmes and logs, and the exercises in them. A team keeps the notes that you wrote in it.',
      },
    },
  },
};
