export default {
  views: {exercises: 'Exercises', templates: 'Templates'},
  new: 'New exercise',
  edit: 'Edit exercise',
  save: 'Save exercise',
  saved: '“{{name}}” saved',
  search: {
    exercises: 'Search name or equipment',
    templates: 'Search templates',
  },
  count_one: '1 exercise',
  count_other: '{{count}} exercises',
  anyMeasure: 'Any measure',
  anyEquipment: 'Any equipment',
  empty: {
    title: 'Create your first exercise',
    message:
      'Write your own, with a photo or video, or begin with our drawn exercises and programme templates.',
  },
  noMatch: {
    title: 'No exercises match',
    message: 'Try fewer words or another filter.',
    create: 'Create “{{name}}”',
  },
  starter: {
    add: 'Add the starter set',
    added:
      'Starter set added. Review each exercise and template before you prescribe it.',
    complete: 'You already have the whole starter set.',
    title: 'A starting point',
    review:
      'This came from the starter set. Check that its instructions and dose suit your client.',
  },
  fields: {
    name: 'Name',
    instructions: 'Instructions',
    instructionsExample: 'Where to start, how to move, and what to watch for',
    length: '{{length}} of {{most}} characters',
    measure: 'Measure',
    dose: 'Usual dose',
    doseHint:
      'Where it starts in a programme. You can change it for each client.',
    sets: 'Sets',
    targetReps: 'Reps',
    targetSeconds: 'Seconds',
    targetMetres: 'Metres',
    holdSeconds: 'Hold (seconds)',
    noHold: 'None',
    equipment: 'Equipment',
    otherEquipment: 'Other equipment',
    addEquipment: 'Add equipment',
    demo: 'Demo (optional)',
  },
  usualEquipment: ['band', 'chair', 'dumbbells', 'mat', 'step'],
  duplicate: 'Duplicate',
  copyName: '{{name}} (copy)',
  duplicated: 'Copy made. You’re now editing the copy.',
  delete: {
    action: 'Delete exercise',
    title: 'Delete “{{name}}”?',
    message:
      'It leaves your library. Programmes, templates and logs that use it keep it.',
    done: '“{{name}}” deleted',
  },
  hidden:
    'You deleted this from your library. Clients who still have it see any changes you save.',
  notYours:
    'This exercise belongs to someone else. Duplicate it to make a version of your own.',
  usage: {
    title: 'Where it’s used',
    none: 'Not in any programme or template yet.',
    reach:
      'New instructions and demos reach these clients as soon as you save.',
    template: 'Template',
    published: 'Published',
    draft: 'Draft',
    past: 'In the past',
    showAll: 'Show all {{count}}',
  },
};
