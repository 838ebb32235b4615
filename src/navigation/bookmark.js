/**
 * Remembers where to go after signing in: a link that a guest opened, or the
 * screen that a user was on when their sign-in expired.
 */
export function createBookmark() {
  let launched = false;
  let place = null;

  return {
    keep(path) {
      place = {path};
    },
    follow(siteMap, user, state) {
      launched = true;
      if (user && state) place = {path: siteMap.pathOf(state), userId: user.id};
    },
    forget() {
      place = null;
    },
    /** Undefined at launch, when the address that opened the app decides. */
    openingState(siteMap, user) {
      if (!launched) return undefined;
      const isTheirs = user && place && (place.userId ?? user.id) === user.id;
      const home = {routes: [{name: siteMap.first}]};
      return (isTheirs && siteMap.stateAt(place.path)) || home;
    },
  };
}
