// Who may call a route. Each route names one of these as `config.access`.
import get from 'lodash/get.js';

export const anyone = {name: 'anyone'};
export const signedIn = {name: 'signedIn', roles: ['pro', 'client']};
export const anyPro = {name: 'anyPro', roles: ['pro']};
export const anyClient = {name: 'anyClient', roles: ['client']};

/** The request names a row of `table`, which has a client_id, at this path. */
export const clientOf = (table, path) => ({
  table,
  idIn: (request) => get(request, path),
});

/** The request names the client at this path, such as 'params.id'. */
export const clientAt = (path) => clientOf('clients', path);

// These set `request.client`. `viewing` marks a call other than GET that only
// looks: it works on a read-only record, and its history says "opened".
const onRecord =
  (name, roles) =>
  (locator, {viewing = false} = {}) => ({name, roles, locator, viewing});

export const careTeam = onRecord('careTeam', ['pro']);
export const theClient = onRecord('theClient', ['client']);
export const careTeamOrClient = onRecord('careTeamOrClient', ['pro', 'client']);

export const onlyViews = ({method, routeOptions}) =>
  method === 'GET' || method === 'HEAD' || routeOptions.config.access.viewing;
