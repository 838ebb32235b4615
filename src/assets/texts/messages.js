export default {
  title: 'Messages',
  search: 'Search by name',
  chooseThread: 'Choose a conversation',
  careTeam: 'Your care team',
  careTeamNames: 'Care team: {{names}}',
  openRecord: 'Open record',
  sayHello: 'Say hello',
  hello: 'Hello {{name}}! ',
  helloTeam: 'Hello! ',
  sections: {unread: 'Unread', recent: 'Recent'},
  noMessages: 'No messages yet',
  empty: {
    client:
      'Ask a question or say how it’s going. Everyone on your care team will see it.',
    pro: 'Write to {{name}} here. Everyone on the care team sees this conversation.',
  },
  noThreads: {
    title: 'No conversations yet',
    message:
      'Each client gets one conversation with their care team. Invite someone, then say hello.',
    action: 'Invite a client',
  },
  noMatch: {
    title: 'No one by that name',
    message: 'Check the spelling, or try fewer letters.',
  },
  notForEmergencies:
    'Your care team may not see a message straight away. In an emergency, call your local emergency number.',

  unread: '{{count}} unread',
  you: 'You',
  draft: 'Draft',
  photo: 'Photo',
  automatic: 'Automatic',
  labelled: '{{label}}: {{text}}',
  typing: '{{name}} is typing…',

  conversation: 'Conversation',
  newMessages: 'New messages',
  latest: 'Go to the latest message',
  loadOlder: 'Load earlier messages',
  status: {sending: 'Sending…', sent: 'Sent', read: 'Read'},
  uploading: 'Uploading photo',
  notSent: 'Not sent – tap to retry',
  notSentShort: 'Not sent',
  discard: {
    label: 'Delete unsent message',
    title: 'Delete this message?',
    message: 'It hasn’t been sent, and will be removed from this device.',
  },
  photoFrom: 'Photo from {{name}}',
  photoMissing: 'This photo didn’t load. Tap to try again.',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  quote: {
    facts: '{{day}} · effort {{effort}} · pain {{pain}}',
    remove: 'Don’t quote this workout',
  },

  input: 'Message',
  send: 'Send',
  attach: {
    label: 'Add a photo',
    take: 'Take a photo',
    pick: 'Choose a photo',
    preview: 'Photo to send',
    remove: 'Remove photo',
    denied:
      'To send photos, allow Stepwell to use them in your phone’s settings.',
    settings: 'Open settings',
  },
  notJoined:
    '{{name}} hasn’t joined yet, and will see your messages on joining.',
  closed: {
    deletion:
      'This client has asked for their data to be deleted, so no more messages can be sent.',
    no_care_team:
      'Nobody is on your care team at the moment, so messages can’t be sent.',
  },

  away: {
    title: 'Away notice',
    about: 'Your clients see it just above where they type.',
    from: '{{name}} is away',
    yours: 'Your away notice is on',
    text: 'Notice',
    placeholder: 'I’m back on Monday. For anything urgent, call the clinic.',
    until: 'Last day (optional)',
    untilHint: 'The notice goes by itself after this day.',
    save: 'Save notice',
    remove: 'Turn off',
    saved: 'Your clients now see your away notice.',
    removed: 'Your away notice is off.',
  },
};
