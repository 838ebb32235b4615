export default {
  title: 'Notifications',
  summary: 'Push, email and quiet hours',
  about: 'Tell me about',
  how: 'How and when',
  switches: {
    messages: {label: 'Messages'},
    reminders: {label: 'Reminders', hint: 'Automatic reminders and check-ins'},
    programmeChanges: {label: 'Programme changes'},
    painFlags: {
      label: 'Pain flags',
      hint: 'Pain of 7 or more, or too sore to train',
    },
    push: {label: 'Push notifications', hint: 'They never show health details'},
    email: {
      label: 'Email when unread',
      hint: 'One email after 15 minutes, if no push can reach you',
    },
    quietHours: {
      label: 'Quiet hours',
      hint: 'Messages still arrive, and notifications wait',
    },
  },
  quiet: {
    from: 'From',
    to: 'Until',
    save: 'Save quiet hours',
    saved: 'Quiet hours saved.',
  },
  denied: {
    title: 'Notifications are off',
    phone: 'Allow them to hear about messages and reminders.',
    browser: 'This browser blocks them. We can email you instead.',
    action: 'Open settings',
  },
};
