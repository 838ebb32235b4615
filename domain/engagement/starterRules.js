/** Offered to a professional who has no rules; also what a new rule of each type starts from. */
export const STARTER_RULES = [
  {
    type: 'inactivity',
    thresholdDays: 3,
    onlyIfMissed: true,
    messageTemplate:
      'Hi {firstName}, it’s been {days} days. Is anything getting in the way?',
  },
  {
    type: 'due_reminder',
    timeOfDay: '08:00',
    messageTemplate: 'Hi {firstName}, you have {workout} today.',
  },
  {
    type: 'streak_praise',
    thresholdDays: 5,
    messageTemplate:
      'That’s {days} training days in a row, {firstName}. Well done!',
  },
  {
    type: 'pain_check_in',
    timeOfDay: '09:00',
    messageTemplate:
      'Hi {firstName}, your pain was high yesterday. How is it today?',
  },
];
