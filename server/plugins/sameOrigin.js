import plugin from 'fastify-plugin';
import {Refusal} from '../errors.js';

// An image or a link sends no Origin, but the browser still says where it was.
const OTHER_SITES = ['cross-site', 'same-site'];

function comesFromElsewhere({headers, protocol, host}, publicUrl) {
  return headers.origin
    ? ![`${protocol}://${host}`, publicUrl].includes(headers.origin)
    : OTHER_SITES.includes(headers['sec-fetch-site']);
}

const isPublicPage = ({method, routeOptions}) =>
  (method === 'GET' || method === 'HEAD') && !routeOptions.config.access?.roles;

/** Stops another site's page from using, or setting, a browser's sign-in. */
export default plugin(async function sameOrigin(app) {
  const {settings} = app.services;
  app.addHook('onRequest', async (request) => {
    if (request.headers.authorization || isPublicPage(request)) return;
    if (comesFromElsewhere(request, settings.publicUrl)) {
      throw new Refusal(403, 'forbidden', 'Other sites can’t make this call.');
    }
  });
});
