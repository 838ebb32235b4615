export default {
  title: 'Measures',
  add: 'Add measure',
  empty: {
    title: 'No measures yet',
    message:
      'Track range of motion, a timed test or an activity that matters to {{name}}, and set targets for the next stage.',
  },

  presets: {
    kneeFlexion: {title: 'Knee flexion', hint: 'Degrees of bend'},
    kneeExtensionDeficit: {
      title: 'Knee extension deficit',
      hint: 'Degrees short of straight',
    },
    shoulderFlexion: {
      title: 'Shoulder flexion',
      hint: 'Degrees of forward lift',
    },
    timedUpAndGo: {
      title: 'Timed Up and Go',
      hint: 'Seconds to stand, walk 3 metres, return and sit',
    },
    chairStand: {
      title: '30-second chair stand',
      hint: 'Full stands in 30 seconds',
    },
    singleLegStand: {
      title: 'Single-leg stand',
      hint: 'Seconds balanced on one leg',
    },
    ownActivity: {
      title: 'The client’s own activity',
      hint: 'Scored from 0 (can’t do it) to 10 (no difficulty)',
    },
    custom: {title: 'Something else', hint: 'Your own name and unit'},
  },

  form: {
    editTitle: 'Edit measure',
    name: 'Name',
    nameHint: 'Add the side if it matters, such as “left”.',
    activity: 'Activity',
    activityHint: 'In their words, such as “Walking downstairs”.',
    unit: 'Unit',
    unitHint: 'Such as cm, kg or %.',
    direction: 'What counts as progress',
    directions: {higher: 'Higher is better', lower: 'Lower is better'},
    firstValue: 'Today’s value (optional)',
    target: 'Target (optional)',
    criterion: 'Criterion for {{stage}}',
    criterionHint: 'Counts towards that stage. You decide when they move on.',
  },

  card: {
    targets: {
      higher: 'Target {{target}} or more',
      lower: 'Target {{target}} or less',
    },
    met: 'Met',
    notMet: 'Not yet',
    onlyValue: 'on {{date}}',
    firstValue: 'from {{value}} on {{date}}',
    noValues: 'No values yet',
    noValuesInPeriod: 'No values in this period',
    record: 'Record a value',
    recordLabel: 'Record a value for {{name}}',
    menu: 'Options for {{name}}',
    history: 'Correct or delete a value',
    delete: 'Delete measure',
  },

  value: {
    label: 'Value',
    date: 'Date',
    previous: 'Last time: {{value}} on {{date}}',
    correctTitle: 'Correct a value',
    historyTitle: 'All values',
    recordedBy: '{{date}} · {{name}}',
    deleted: 'Value deleted',
  },

  deleting: {
    title: 'Delete {{name}}?',
    message_zero: 'It has no values yet.',
    message_one: 'Its value is deleted too. This can’t be undone.',
    message_other:
      'Its {{count}} values are deleted too. This can’t be undone.',
  },

  criteria: {
    title: 'Targets for {{stage}}',
    count: '{{metCount}} of {{totalCount}} met',
    summary: '{{metCount}} of {{totalCount}} met for {{stage}}',
    row: '{{value}} · {{target}}',
    decision: {
      pro: 'You decide when to move on.',
      client: 'Your care team decides with you when to move on.',
    },
  },
};
