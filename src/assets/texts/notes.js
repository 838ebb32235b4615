export default {
  title: 'Notes',
  showOlder: 'Show older notes',
  empty: {
    title: 'No notes yet',
    message: 'Each note is dated and signed with its author’s name.',
  },

  composer: {
    label: 'New note',
    placeholder: 'Findings, treatment and plan',
    visibility: {
      team: 'For teammates on this care team. {{name}} won’t see it.',
      private: 'For you alone. {{name}} won’t see it.',
    },
    draft: 'Draft on this device',
    save: 'Save note',
    saved: 'Note saved',
  },

  note: {
    dateTime: '{{date}}, {{time}}',
    editLabel: 'Edit note of {{dateTime}}',
    editField: 'Note',
    editHint: 'The earlier text stays in the note’s history.',
    saveEdit: 'Save changes',
    edited: 'Edited {{dateTime}}',
    showEarlier: 'Earlier text',
    private: 'Only you',
    formerTeam: 'Written in another team',
    share: 'Share with team',
    shareTitle: 'Share this note with your team?',
    shareMessage:
      'Teammates on this care team will see it, with any earlier text. This can’t be undone.',
  },

  summary: {
    title: 'Since your last note',
    titleWithoutNote: 'The last 4 weeks',
    noActivity: 'No workouts have been due or logged.',
    adherence: 'Adherence',
    workouts: '{{doneCount}} of {{dueCount}} done',
    nothingDue: 'Nothing due',
    pain: 'Pain',
    painTrends: {
      up: 'Up, peak {{max}}',
      down: 'Down, peak {{max}}',
      same: 'Peak {{max}}',
    },
    noPain: 'No scores',
    change: '{{from}} → {{to}}',
    loadGains: 'Load gained',
    comments: '{{name}}’s comments',
    quote: '“{{text}}”',
    logComment: '{{day}} · pain {{pain}}',
    soreComment: '{{day}} · too sore, pain {{pain}}',
    showAll: 'Show all',
  },
};
