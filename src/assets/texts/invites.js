export default {
  title: 'Invite a client',
  explained:
    'You get a code to pass on. Nothing is emailed unless you ask, and you can prepare their programme before they join.',
  name: 'Name',
  email: 'Email',
  emailHint: 'The code works only for this address.',
  create: 'Create invite',
  openRecord: 'Open record',
  another: 'Invite another',
  joined: '{{name}} has joined',
  inArchive: 'Restore them to carry on with their history.',
  hasRecord: 'They already have a record with you.',

  codeFor: 'Invite code for {{name}}',
  codeLabel: 'Invite code {{spelled}}',
  worksUntil: 'Works until {{date}}',
  emailed: 'Emailed {{date}}',
  expired: 'Invite expired',
  noCode: 'No invite code',
  needsCode: '{{firstName}} needs a new code to join.',
  newCode: 'New code',
  copy: 'Copy',
  copied: 'Code copied',
  share: 'Share',
  shareText:
    'Hello {{firstName}}, join me on Stepwell: {{link}}\nYour invite code is {{code}}. It works with {{email}} until {{date}}.',
  shareCopied: 'Invite copied, ready to paste into a message',
  emailIt: 'Email it',
  resend: 'Resend email',
  sent: 'Sent to {{email}}',
  options: 'Invite options',

  correct: {
    title: 'Correct name or address',
    explained:
      'You get a new code. The old code, and any link you emailed, stop working.',
    submit: 'Save and get a new code',
  },
  revoke: {
    action: 'Revoke invite',
    title: 'Revoke this invite?',
    message:
      'The code, and any link you emailed, stop working. The record stays, and you can make a new code later.',
    confirm: 'Revoke',
  },
  detach: {
    title: 'The wrong person joined',
    explained:
      'The account of {{email}} is closed at once. Anything they entered stays in your archive. The right person gets a new record with your details and notes, and your programmes as drafts.',
    submit: 'Detach and invite again',
  },

  consent: {
    title: '{{name}} would like to join your care team',
    withClinic: '{{proName}} of {{clinicName}}',
    message:
      'If you accept, {{names}} will see your programmes, your workout history and your whole message thread.',
    accept: 'Accept',
    decline: 'Decline',
    accepted: '{{name}} is now on your care team',
    declined: 'Invite declined',
  },
};
