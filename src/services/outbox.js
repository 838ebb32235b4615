import {endsSignIn, isTemporary, plainError} from './http.js';
import {getRetryDelay} from './retryDelay.js';

const isRefusal = (error) =>
  error.code === 'file_gone' ||
  (error.status >= 400 && !isTemporary(error) && !endsSignIn(error));

const inOrder = (a, b) =>
  a.position - b.position || a.createdAt.localeCompare(b.createdAt);

/**
 * One user's unsent work. An item is stored before it is sent and removed only
 * once the server has confirmed it. It may be sent twice (an answer is lost, or
 * two tabs are open), so the server must know a repeat by its id.
 *
 * `kinds` maps a kind to `{send, confirmed?, discarded?}`. Each is called with
 * the item and `context`. `send` also gets an AbortSignal, which discarding the
 * item aborts, and `confirmed` gets what `send` returned.
 * An item's status is waiting, sending, failed (tried again by itself) or
 * refused (kept with its `error` until the user retries or discards it).
 */
export function createOutbox({
  storage,
  clock,
  ownerId,
  kinds,
  context,
  onChange,
  onError = console.error,
  retryDelay = getRetryDelay,
}) {
  const prefix = `outbox/${ownerId}/`;
  const lanes = new Map();
  const abortControllers = new Map();
  let items = [];
  let lastPosition = 0;
  let stopped = false;

  const find = (id) => items.find((item) => item.id === id);
  const others = (id) => items.filter((item) => item.id !== id);
  const nextIn = (name) =>
    items.find(({lane, status}) => lane === name && status !== 'refused');

  function show(next) {
    items = next.sort(inOrder);
    lastPosition = Math.max(lastPosition, items.at(-1)?.position ?? 0);
    if (!stopped) onChange?.(items);
  }

  const mark = (id, change) =>
    show(items.map((item) => (item.id === id ? {...item, ...change} : item)));

  async function remove(id) {
    await storage.remove(prefix + id);
    show(others(id));
  }

  /** Stores a change, unless another tab has removed the item meanwhile. */
  async function amend(id, change) {
    const stored = await storage.read(prefix + id);
    if (!stored) return show(others(id));
    await storage.write(prefix + id, {...stored, ...change});
    mark(id, change);
  }

  /** Resolves to whether the lane may move on. */
  async function attempt(item) {
    const {id, kind} = item;
    if (!(await storage.read(prefix + id))) {
      show(others(id));
      return true;
    }
    if (stopped) return false;
    mark(id, {status: 'sending'});
    const controller = new AbortController();
    abortControllers.set(id, controller);
    let response;
    try {
      response = await kinds[kind].send(item, context, controller.signal);
    } catch (thrown) {
      if (controller.signal.aborted) return true;
      const error = plainError(thrown);
      if (isRefusal(error)) await amend(id, {status: 'refused', error});
      else mark(id, {status: 'failed', error});
      return isRefusal(error);
    } finally {
      abortControllers.delete(id);
    }
    try {
      if (!stopped) await kinds[kind].confirmed?.(item, context, response);
    } finally {
      await remove(id);
    }
    return true;
  }

  async function drain(name, lane) {
    let moving = true;
    while (moving && nextIn(name)) {
      moving = await attempt(nextIn(name)).catch(onError);
      if (moving) lane.failures = 0;
    }
    lane.running = null;
    if (moving || stopped) lanes.delete(name);
    else lane.timer = setTimeout(() => run(name), retryDelay(lane.failures++));
  }

  function run(name) {
    if (stopped || !nextIn(name)) return undefined;
    if (!lanes.has(name)) lanes.set(name, {failures: 0});
    const lane = lanes.get(name);
    clearTimeout(lane.timer);
    lane.running ??= drain(name, lane);
    return lane.running;
  }

  /** Reads what is stored, which another tab may have changed. */
  async function load() {
    const stored = Object.values(await storage.readAll(prefix));
    show(stored.map((item) => find(item.id) ?? item));
  }

  return {
    load,
    items: () => items,

    /** Resolves once the item is safely stored. A lane is sent in order. */
    async add({id, kind, lane = kind, payload}) {
      if (find(id)) return;
      const item = {
        id,
        ownerId,
        kind,
        lane,
        payload,
        createdAt: clock.now(),
        position: ++lastPosition,
        status: 'waiting',
        error: null,
      };
      await storage.write(prefix + id, item);
      show([...others(id), item]);
      run(lane);
    },

    /** Tries every lane now, and resolves when each is empty or has failed. */
    async flush() {
      await load().catch(onError);
      await Promise.all(items.map((item) => run(item.lane)));
    },

    async retry(id) {
      const item = find(id);
      if (!item) return;
      if (item.status === 'refused') {
        await amend(id, {status: 'waiting', error: null});
      }
      await run(item.lane);
    },

    async discard(id) {
      const item = find(id);
      if (!item) return;
      abortControllers.get(id)?.abort();
      await remove(id);
      run(item.lane);
      await kinds[item.kind].discarded?.(item, context);
    },

    /** For an account that is gone, whose items can never be sent. */
    async clear() {
      await storage.removeAll(prefix);
      await Promise.all(
        items.map((item) => kinds[item.kind].discarded?.(item, context)),
      );
    },

    stop() {
      stopped = true;
      lanes.forEach((lane) => clearTimeout(lane.timer));
    },
  };
}
