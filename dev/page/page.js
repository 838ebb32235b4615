const REFRESH_MS = 2000;
const MOST_SHOWN = 30;
const APP_URL = `http://localhost:${location.port}/app/`;

const byId = (id) => document.getElementById(id);

function element(tag, properties, ...children) {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
}

async function call(name, body) {
  const response = await fetch(
    `/dev/${name}`,
    body && {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify(body),
    },
  );
  const answer = await response.json();
  if (!response.ok) throw new Error(answer.message);
  return answer;
}

let statusTimer;
function say(text) {
  byId('status').textContent = text;
  clearTimeout(statusTimer);
  statusTimer = setTimeout(() => (byId('status').textContent = ''), 4000);
}

const action = (work, done) => async (event) => {
  event.preventDefault();
  const button = event.submitter ?? event.currentTarget;
  button.disabled = true;
  try {
    await work(event);
    await refresh();
    if (done) say(done);
  } catch (error) {
    say(error.message);
  } finally {
    button.disabled = false;
  }
};

// Redrawing only after a change keeps a selected code selected.
function show(id, items, draw) {
  const list = byId(id);
  const shown = JSON.stringify(items);
  if (list.shown !== shown) list.replaceChildren(...items.map(draw));
  list.shown = shown;
}

const withLinks = (text) =>
  text
    .split(/(https?:\/\/\S+)/)
    .map((part, index) =>
      index % 2 ? element('a', {href: part, target: '_blank'}, part) : part,
    );

const entry = (heading, text) =>
  element(
    'li',
    {},
    element('strong', {}, heading),
    element('p', {}, ...withLinks(text.trim())),
  );

const loginButton = ({name, email, role}) =>
  element(
    'button',
    {
      className: role === 'pro' ? 'main' : '',
      title: email,
      onclick: () => open(`${APP_URL}#${new URLSearchParams({login: email})}`),
    },
    role === 'pro' ? `${name} (professional)` : name,
  );

async function refresh() {
  const [clock, mail, pushes, logins] = await Promise.all(
    ['clock', 'mail', 'pushes', 'logins'].map((name) => call(name)),
  );
  const nameOf = (userId) =>
    logins.items.find(({id}) => id === userId)?.name ?? 'Deleted user';
  byId('now').textContent = new Date(clock.now).toLocaleString([], {
    dateStyle: 'full',
    timeStyle: 'short',
  });
  show('mail', mail.items.slice(0, MOST_SHOWN), ({to, subject, text}) =>
    entry(`${to} · ${subject}`, text),
  );
  show('pushes', pushes.items.slice(0, MOST_SHOWN), ({userId, title, body}) =>
    entry(`${nameOf(userId)} · ${title}`, body),
  );
  show('logins', logins.items, loginButton);
}

async function moveClock(time) {
  await call('clock', {now: new Date(time).toISOString()});
  await call('jobs/run', {});
}

for (const button of document.querySelectorAll('[data-minutes]')) {
  button.onclick = action(async () => {
    const {now} = await call('clock');
    await moveClock(Date.parse(now) + button.dataset.minutes * 60_000);
  });
}
byId('real-time').onclick = action(() => moveClock(Date.now()));
byId('set-clock').onsubmit = action(({target}) => moveClock(target.now.value));
byId('run-jobs').onclick = action(
  () => call('jobs/run', {}),
  'The job has run.',
);
byId('reset').onclick = action(async () => {
  if (
    !confirm(
      'Delete every account in the dev database and make the demo clinic again?',
    )
  )
    return;
  say('Making the demo clinic…');
  await call('reset', {});
  location.reload();
});

byId('open-app').href = APP_URL;

// Each frame has its own subdomain, and so its own session cookie.
for (const frame of document.querySelectorAll('iframe')) {
  const {host, email} = frame.dataset;
  frame.allow = 'clipboard-write; screen-wake-lock; camera';
  if (navigator.share) frame.allow += '; web-share';
  frame.src = `http://${host}.${location.host}/app/#defaultLogin=${email}`;
}

await refresh();
setInterval(() => refresh().catch((error) => say(error.message)), REFRESH_MS);
