// Everyone here is made up. `joined` is in days before today.

const person = (name, joined) => ({
  name,
  joined,
  email: `${name.split(' ')[0].normalize('NFD').replace(/\W/g, '').toLowerCase()}@demo.example`,
});

export const PROS = {
  maya: person('Maya Chen', 90),
  jonas: person('Jonas Berg', 90),
};

export const CLIENTS = {
  // Knee surgery ten weeks ago; doing well until pain 8 today. Jonas is on the care team too.
  sam: {...person('Sam Rivera', 56), pro: 'maya'},
  // Frozen shoulder; has stopped logging and doesn't answer check-ins.
  noor: {...person('Noor Haddad', 30), pro: 'maya'},
  // Ankle sprain, returning to football; the programme is about to end.
  tomas: {...person('Tomás Ferreira', 44), pro: 'maya'},
  // A runner in the performance stage who never misses a workout.
  aiko: {...person('Aiko Mori', 65), pro: 'maya'},
  // Low back pain, returning to activity.
  ben: {...person('Ben Okafor', 37), pro: 'maya'},
  // Balance work after a fall, most days of the week.
  clara: {...person('Clara Lind', 30), pro: 'maya'},
  // Knee arthritis; paused for a holiday since three days ago.
  henrik: {...person('Henrik Olsen', 37), pro: 'maya'},
  // Has just joined, with no programme yet.
  priya: {...person('Priya Nair', 1), pro: 'maya'},
  // Met her goals after a shoulder injury, and was archived ten days ago.
  grace: {...person('Grace Whitfield', 65), pro: 'maya'},
  // General strength, in the performance stage.
  diego: {...person('Diego Alvarez', 44), pro: 'jonas'},
  // Achilles pain, returning to activity.
  elena: {...person('Elena Petrova', 23), pro: 'jonas'},
  // Low back pain.
  walter: {...person('Walter Brandt', 23), pro: 'jonas'},
};
