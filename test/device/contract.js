export const TOKEN = 'contract-token';

const PHOTO = {name: 'knee.jpg', type: 'image/jpeg', content: 'a knee'};
const RECEIVED = {field: 'file', name: 'knee.jpg', text: 'a knee'};

async function pickPhoto({device, user}) {
  await user.willChoose(PHOTO);
  return device.files.pickPhoto();
}

const failureOf = (attempt) =>
  attempt.then(
    () => 'no failure',
    ({code, status}) => ({code, status}),
  );

/**
 * What every Device must do. The steps of a case run where the Device does, in
 * Jest or in Chromium. The app restarts between them, each is handed the result
 * of the one before, and the last result must equal `expected`.
 */
export const contract = [
  {
    name: 'describes itself',
    steps: [
      ({device: {name, serverUrl, clock, locale, push}}) => ({
        named: name.length > 0,
        origin: new URL(serverUrl).origin === serverUrl,
        instant: /^\d{4}-.*T.*Z$/.test(clock.now()),
        locale: [locale.languageTag, locale.timeZone()],
        habits: [typeof locale.uses24HourClock, typeof locale.usesMetric],
        push,
      }),
    ],
    expected: {
      named: true,
      origin: true,
      instant: true,
      locale: ['en-US', 'Europe/Paris'],
      habits: ['boolean', 'boolean'],
      push: null,
    },
  },
  {
    name: 'has every member and no other',
    steps: [
      ({device}) =>
        [
          device,
          device.files,
          device.permissions,
          device.passkeys,
          device.speech,
        ].map((part) => Object.keys(part).sort().join(' ')),
    ],
    expected: [
      'ChatInput ChatList DateInput FormScroll Image KeyboardAvoider Modal Root SlideIn ' +
        'TimeInput Video clock ' +
        'copyText credentials enableTimerSignal files foreground keepAwake ' +
        'locale media name ' +
        'network openSocket passkeys permissions platform push reload serverUrl ' +
        'shareText signalTimerEnd speech storage warnBeforeClosing',
      'download filmVideo hasCamera keep pickDocument pickPhoto pickVideo ' +
        'release takePhoto upload',
      'check openSettings request',
      'create get supported',
      'speak stop',
    ],
  },
  {
    name: 'keeps the last value written, in any script, across a restart',
    steps: [
      async ({device: {storage}}) => {
        await Promise.all([
          storage.setItem('outbox:1', 'first'),
          storage.setItem('outbox:1', 'Łukasz · Дарья · 膝 💪'),
          storage.setItem('empty', ''),
          storage.setItem('gone', 'soon'),
          storage.removeItem('gone'),
        ]);
      },
      async ({device: {storage}}) => ({
        keys: [...(await storage.getAllKeys())].sort(),
        values: await Promise.all(
          ['outbox:1', 'empty', 'gone'].map((key) => storage.getItem(key)),
        ),
      }),
    ],
    expected: {
      keys: ['empty', 'outbox:1'],
      values: ['Łukasz · Дарья · 膝 💪', '', null],
    },
  },
  {
    name: 'reports the connection at once, and when it goes',
    steps: [
      ({device, user}) =>
        new Promise((resolve) => {
          const heard = [];
          device.network.subscribe((online) => {
            if (heard.push(online) === 2) resolve(heard);
          });
          user.goOffline();
        }),
    ],
    expected: [true, false],
  },
  {
    name: 'opens a signed-in socket with nothing in its address',
    steps: [
      ({device}) =>
        new Promise((resolve, reject) => {
          const socket = device.openSocket('/ws');
          socket.onerror = reject;
          socket.onmessage = ({data}) => {
            socket.close();
            resolve(data);
          };
        }),
    ],
    expected: '/ws',
  },
  {
    name: 'uploads a picked file with its fields, and reports progress',
    steps: [
      async (world) => {
        const file = await pickPhoto(world);
        let progress;
        const answer = await world.device.files.upload('/uploads', file, {
          fields: {note: 'left'},
          onProgress: (share) => (progress = share),
        });
        return {type: file.type, size: file.size, answer, progress};
      },
    ],
    expected: {
      type: 'image/jpeg',
      size: 6,
      answer: {...RECEIVED, note: 'left'},
      progress: 1,
    },
  },
  {
    name: 'uploads a kept file after a restart, until it is released',
    steps: [
      async (world) => world.device.files.keep(await pickPhoto(world)),
      async ({device: {files}}, kept) => {
        const answer = await files.upload('/uploads', kept);
        await files.release(kept);
        return [answer, await failureOf(files.upload('/uploads', kept))];
      },
    ],
    expected: [RECEIVED, {code: 'file_gone', status: null}],
  },
  {
    name: 'gives null for a cancelled picker or upload',
    steps: [
      async (world) => {
        const {files} = world.device;
        const cancel = new AbortController();
        const upload = files.upload('/silent', await pickPhoto(world), {
          signal: cancel.signal,
        });
        await world.user.willChoose(null);
        const picked = [
          await files.pickPhoto(),
          await files.pickVideo(),
          await files.filmVideo(),
          await files.pickDocument(['csv', 'xlsx']),
        ];
        cancel.abort();
        return [...picked, await upload];
      },
    ],
    expected: [null, null, null, null, null],
  },
  ...[
    ['a refusal', '/refused', {code: 'too_large', status: 413}],
    ['a proxy’s error page', '/proxy', {code: 'refused', status: 502}],
    ['a lost connection', '/dropped', {code: 'network', status: 0}],
  ].map(([cause, path, failure]) => ({
    name: `names ${cause} when uploading or downloading`,
    steps: [
      async (world) => {
        const {files} = world.device;
        return [
          await failureOf(files.upload(path, await pickPhoto(world))),
          await failureOf(files.download(path, 'logs.csv')),
        ];
      },
    ],
    expected: [failure, failure],
  })),
  {
    name: 'hands a download to the user under its name',
    steps: [
      async ({device, user}) => {
        await device.files.download('/export', 'Sam Rivera.csv');
        return user.receivedFile();
      },
    ],
    expected: {name: 'Sam Rivera.csv', text: 'date,pain'},
  },
  {
    name: 'holds media offline, across a restart, until it is cleared',
    steps: [
      ({device}) =>
        device.media.keep(['/refused', '/media/squat.jpg?size=a_b']),
      async ({device: {media}, user}, missingAtFirst) => {
        const urls = ['/media/squat.jpg?size=a_b'];
        await user.goOffline();
        const missingOffline = await media.keep(urls);
        await media.clear();
        return [missingAtFirst, missingOffline, await media.keep(urls)];
      },
    ],
    expected: [['/refused'], [], ['/media/squat.jpg?size=a_b']],
  },
  {
    name: 'copies text',
    steps: [
      async ({device, user}) => {
        await device.copyText('K7M 4PX');
        return user.paste();
      },
    ],
    expected: 'K7M 4PX',
  },
];
