function listen(target, types, listener) {
  types.forEach((type) => target.addEventListener(type, listener));
  return () =>
    types.forEach((type) => target.removeEventListener(type, listener));
}

export const network = {
  subscribe(listener) {
    const report = () => listener(navigator.onLine);
    report();
    return listen(window, ['online', 'offline'], report);
  },
};

export const foreground = {
  subscribe: (listener) =>
    listen(document, ['visibilitychange'], () => listener(!document.hidden)),
};

export const warnBeforeClosing = () =>
  listen(window, ['beforeunload'], (event) => event.preventDefault());
