async function check(name) {
  // Photos come through a file input, for which no browser asks permission.
  if (name !== 'notifications') return 'granted';
  if (!('Notification' in window)) return 'unavailable';
  const {state} = await navigator.permissions.query({name});
  return state === 'prompt' ? 'undecided' : state;
}

async function request(name) {
  if ((await check(name)) === 'undecided') {
    await Notification.requestPermission();
  }
  return check(name);
}

export const permissions = {check, request, openSettings: null};
