export default {
  tagline: 'From rehab to performance, together',
  offline: 'You’re offline. Signing in needs a connection.',
  email: 'Email',
  emailExample: 'you@example.com',
  emailMe: 'Email me a code',
  otherEmail: 'Use a different email',
  backToSignIn: 'Back to sign in',
  signOut: 'Sign out',
  thisDevice: 'This device',
  unnamedDevice: 'Unnamed device',

  welcome: {
    title: 'Sign in',
    passkey: 'Use a passkey',
    invite: 'I have an invite code',
    inviteFrom: 'From your therapist or trainer',
  },
  code: {
    title: 'Check your email',
    sent: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
    label: '6-digit code',
    resend: 'Send a new code',
    resendIn_one: 'You can ask for a new code in 1 second',
    resendIn_other: 'You can ask for a new code in {{count}} seconds',
    resent: 'A new code is on its way',
    missing:
      'No email? Look in your junk folder, or go back and check the address.',
  },
  role: {
    title: 'How will you use Stepwell?',
    intro: '{{email}} is new here, so let’s set up your account.',
    client: {
      title: 'I’m a client',
      about: 'My therapist or trainer gave me an invite code',
    },
    pro: {
      title: 'I’m a professional',
      about: 'I build programmes for my patients or clients',
    },
  },
  signUp: {
    title: 'Create a professional account',
    intro:
      'For therapists and trainers. Start with your work email: there is no password to remember.',
    clinicOnly:
      'Professional accounts here need one of the clinic’s own email addresses, and {{email}} isn’t one.',
    details: 'Tell us who you are',
    detailsIntro:
      'Your clients will see these details. You’ll sign in with {{email}}.',
    create: 'Create account',
    invited: {
      title: 'You’ve been invited as a client',
      intro:
        'An invite is waiting for {{email}}. An address has one role, so as a professional you couldn’t accept it. Which do you mean?',
      join: 'Join as a client',
      carryOn: 'Continue as a professional',
    },
  },
  join: {
    title: 'Enter your invite code',
    intro: 'It has 6 letters and digits. Capitals and spaces don’t matter.',
    code: 'Invite code',
    codeIs: 'Invite code {{code}}',
    noCode: 'Need a new code? Ask your therapist or trainer.',
    invitedBy: '{{proName}} invited you',
    email: {
      title: 'Confirm your email',
      intro: 'Use the address that you gave your therapist or trainer.',
    },
    signIn: {
      title: 'You already have an account',
      intro: 'Sign in, and you can accept this invite on your Today screen.',
    },
    link: {
      title: 'Welcome, {{name}}',
      intro:
        'Follow your programme, log how it goes and message your care team, all in one place.',
      accept: 'Join Stepwell',
      account: 'You’ll sign in with {{email}}. There is no password.',
    },
  },
  offers: {
    passkey: {
      title: 'Sign in faster next time',
      message:
        'With a passkey, your fingerprint, face or screen lock signs you in. There is no code to wait for.',
      yes: 'Add a passkey',
      no: 'Not now',
    },
    zone: {
      title: 'Change your time zone?',
      message:
        'This device is on {{here}} time. Your days and reminders still follow {{kept}} time.',
      yes: 'Use {{here}}',
      no: 'Keep {{kept}}',
    },
  },

  settings: {
    preferences: 'Preferences',
    signingIn: 'Signing in',
  },
  profile: {
    title: 'Your profile',
    joined: 'Joined {{date}}',
    addPhone: 'Add your clinic’s phone number',
    addClinic: 'Add your clinic and its phone number',
    name: 'Your name',
    nameHint: {
      client: 'As your care team sees it.',
      pro: 'As your clients and colleagues see it.',
    },
    clinic: 'Your clinic',
    clinicName: 'Clinic or gym name (optional)',
    clinicNameHint: 'Shown on your invites and handouts.',
    clinicPhone: 'Clinic phone number (optional)',
    clinicPhoneHint: 'Given to a client who reports strong pain.',
    saved: 'Profile saved',
  },
  units: {title: 'Units', kg: 'kg', lb: 'lb'},
  zone: {
    title: 'Time zone',
    now: '{{place}} · {{time}} now',
    differs: 'This device is on {{here}} time.',
    search: 'Search for a city',
    noMatch: 'No city by that name',
    tryLarger: 'Try the capital, or the largest city on your time.',
    changed: 'You’re now on {{place}} time',
  },
  newEmail: {
    title: 'Change email',
    intro:
      'You sign in with {{email}}. To change it, enter your new address and then the code that we send there.',
    label: 'New email',
    changed: 'Email changed',
  },
  proof: {
    title: 'Confirm that it’s you',
    intro:
      'To keep your account safe, first enter the code that we sent to {{email}}.',
  },
  passkeys: {
    title: 'Passkeys',
    about: 'Sign in by fingerprint or face',
    none: 'No passkeys yet',
    add: 'Add a passkey',
    added: 'Passkey added',
    removed: 'Passkey removed',
    addedOn: 'Added {{date}}',
    usedOn: 'last used {{date}}',
    codesStillWork: 'You can always sign in with an emailed code too.',
    remove: 'Remove the passkey from {{name}}',
    removeQuestion: 'Remove this passkey?',
    removeEffect:
      'The passkey from {{name}} will no longer sign you in. If you have lost that device, also sign it out under Signed-in devices.',
    unsupported: 'This device can’t make passkeys.',
    duplicate: 'This device already has a passkey for your account.',
    failed:
      'This device couldn’t use a passkey. You can sign in with an emailed code.',
  },
  devices: {
    title: 'Signed-in devices',
    about: 'See them, or sign one out',
    review: 'Review devices',
    lastUsed: 'Last used: {{day}}',
    idle: 'A device is signed out after {{days}} days without use.',
    signOut: 'Sign out {{name}}',
    question: 'Sign out {{name}}?',
    signOutOthers: 'Sign out all other devices',
    othersQuestion: 'Sign out all other devices?',
    effect:
      'Access ends at once. Records kept on a device are cleared when it next connects.',
  },
};
