/** Why the server closed a socket. */
export const CLOSE_CODES = {flooding: 1008, signedOut: 4401};

/** How often each end makes sure that the other is still there. */
export const HEARTBEAT_MS = 25_000;

/** How often someone who keeps typing says so. */
export const TYPING_EVERY_MS = 2_000;
