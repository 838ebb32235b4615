export default {
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  weekOf: 'Week {{week}} of {{weeks}}',
  thisWeek: 'This week',
  doneToday: 'done today',
  ring: '{{done}} of {{total}} done today',
  nothingDue: 'Nothing is due today',
  numbered: '{{name}} ({{number}} of {{total}})',
  exercises_one: '1 exercise',
  exercises_other: '{{count}} exercises',
  minutes: 'about {{minutes}} min',

  card: {
    start: 'Start workout',
    resume: 'Continue workout',
    done: 'Done at {{time}}',
    partial: 'Partly done at {{time}}',
    pending: 'Pending · saved on this device',
    refused: 'Not sent · saved on this device',
  },

  day: {
    none: {
      title: 'Your programme will appear here',
      message:
        'There is nothing you need to do until your care team has it ready.',
    },
    rest: {
      title: 'Rest day',
      message: 'Nothing is due today. Resting is part of the programme.',
    },
    complete: {
      title: 'That’s everything for today',
      message: 'There is nothing more you need to do.',
    },
    waiting: {
      title: 'Your programme starts on {{date}}',
      message: 'You can look through it before then.',
    },
    paused: {
      title: 'Your programme is paused',
      message: 'Nothing is due until after {{date}}.',
      message_open: 'Nothing is due for now.',
    },
    finished: {
      title: 'You’ve finished your programme',
      message: 'Well done. Your care team will tell you what comes next.',
    },
    archived: {
      title: 'Your care has ended',
      message: 'You can still look at your last programme and your progress.',
    },
    next: 'Coming next',
    message: 'Message your care team',
    progress: 'See your progress',
  },

  update: {
    message: 'Your programme was updated',
    duringWorkout:
      'Your programme was updated after you started. This workout still shows the earlier plan.',
    see: 'See changes',
    title: 'What changed',
    nothing: 'Nothing that is still to come has changed.',
    isNew: 'You have a new programme: {{title}}',
    seeNew: 'See it',
  },

  sore: {
    title: 'Too sore today',
    subtitle:
      'Tell your care team. Your workout stays open in case you feel better.',
    question: 'How bad is the pain?',
    comment: 'A few words (optional)',
    placeholder: 'Where does it hurt, and since when?',
    send: 'Tell my care team',
  },
  told: {
    afterWorkout: 'Pain {{pain}} after {{name}}',
    afterWorkout_earlier: 'Pain {{pain}} after {{name}} · {{day}}',
    sore: 'Too sore: pain {{pain}}',
    notYet:
      'Your care team hasn’t been told yet. We’ll send it as soon as there is a connection.',
    refused: 'Your care team hasn’t been told, because this couldn’t be sent.',
    sent: 'Your care team has been told. They may not see it straight away.',
    seen: '{{name}} has seen this.',
    emergency:
      'Stepwell isn’t for emergencies. If the pain is severe or you feel unwell, call your local emergency number.',
    contact: 'To speak to {{name}}:',
    call: 'Call {{phone}}',
  },

  programme: {
    pdf: 'PDF',
    pdfLabel: 'Download the programme as a PDF',
    previous: 'Previous week',
    next: 'Next week',
    earlier: 'Before this programme',
    wholeWeek: 'Show the whole week',
    backToNow: 'Back to this week',
    logNow: 'Log it now',
    paused: 'Paused',
    emptyWeek: 'Nothing is due this week',
    pausedWeek: 'Your programme is paused on these days.',
  },

  player: {
    title: 'Workout',
    position: 'Exercise {{number}} of {{total}}',
    from: 'From {{name}}:',
    fromTeam: 'From your care team:',
    readAloud: 'Read aloud',
    stopReading: 'Stop reading',
    cannotRead: 'This device can’t read aloud right now.',
    allDone: 'All sets done',
    next: 'Next',
    skip: 'Skip',
    skipTitle: 'Why are you skipping this?',
    skipSubtitle: 'Sets that you ticked still count.',
    previous: 'Previous exercise',
    stopEarly: 'Stop early',
    ahead: 'You can start this workout on {{date}}.',
    goneTitle: 'This workout isn’t in your programme',
    goneMessage: 'Your care team may have changed it.',
    toToday: 'Go to Today',
  },
  timer: {
    rest: 'Rest',
    hold: 'Hold',
    set: 'to go',
    offer_hold: 'Hold for {{time}}',
    offer_set: 'Set {{number}} · {{time}}',
    holdsDone_one: '1 hold done',
    holdsDone_other: '{{count}} holds done',
    start: 'Start timer',
    stop: 'Stop timer',
    stop_rest: 'End rest',
  },
  finish: {
    title: 'How did it go?',
    sets_one: '{{name}} · {{done}} of 1 set',
    sets_other: '{{name}} · {{done}} of {{count}} sets',
    save: 'Finish workout',
    savedFor: '{{name}} is logged for {{date}}',
    discard: 'Discard this workout',
    discardTitle: 'Discard this workout?',
    discardMessage: 'The sets that you ticked won’t be saved.',
    keep: 'Keep it',
    emptyTitle: 'No sets were done',
    emptyMessage:
      'There is nothing to log. The workout stays open, so you can come back to it.',
    leave: 'Leave workout',
  },
};
