const NOTES = [
  {
    client: 'sam',
    author: 'maya',
    daysAgo: 55,
    text: 'Two weeks after right ACL reconstruction. Wounds dry, moderate swelling, walking with one crutch. Start range of motion and quadriceps activation.',
  },
  {
    client: 'sam',
    author: 'jonas',
    daysAgo: 23,
    text: 'Seen in the gym. Good control on the step-up, with slight knee drift on the last reps. Cued knee over second toe.',
  },
  {
    client: 'sam',
    author: 'maya',
    daysAgo: 12,
    text: 'Swelling has settled and gait is even. Stairs still feel unsteady going down.',
    addition:
      'Plan: keep building load on step-ups, and retest single-leg stand next visit.',
  },
  {
    client: 'noor',
    author: 'maya',
    daysAgo: 16,
    text: 'Night pain is easing. Finds it hard to fit exercises around shifts, so we agreed on mornings.',
  },
  {
    client: 'tomas',
    author: 'maya',
    daysAgo: 9,
    text: 'Running in straight lines without pain. Add cutting drills in the next phase.',
  },
  {
    client: 'clara',
    author: 'maya',
    daysAgo: 9,
    text: 'No further falls. More confident indoors, and still uses the stick outside.',
  },
  {
    client: 'elena',
    author: 'jonas',
    daysAgo: 5,
    text: 'Morning stiffness is under five minutes. Cleared for easy rallies.',
  },
];

export default function addNoteStory({people, at}) {
  for (const {client, author, daysAgo, text, addition} of NOTES) {
    let note;
    at(daysAgo, '11:30', async () => {
      note = await people[author].post(
        `/clients/${people[client].clientId}/notes`,
        {text},
      );
    });
    if (addition) {
      at(daysAgo, '16:10', () =>
        people[author].put(`/notes/${note.id}`, {
          text: `${text}\n\n${addition}`,
        }),
      );
    }
  }
}
