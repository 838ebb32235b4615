import plugin from 'fastify-plugin';
import helmet from 'helmet';
import {Refusal} from '../errors.js';

const SELF = "'self'";
const NONE = "'none'";

const contentPolicy = (publicUrl) => ({
  defaultSrc: [NONE],
  scriptSrc: [SELF],
  // react-native-web adds a <style>, and on touch screens the navigator writes
  // the window's height into another, which no hash can name.
  styleSrc: [SELF, "'unsafe-inline'"],
  styleSrcAttr: [NONE],
  // Picked files and offline copies are shown as blobs.
  imgSrc: [SELF, 'blob:'],
  mediaSrc: [SELF, 'blob:'],
  fontSrc: [SELF],
  manifestSrc: [SELF],
  connectSrc: [SELF, publicUrl.replace(/^https/, 'wss')],
  objectSrc: [NONE],
  baseUri: [NONE],
  formAction: [NONE],
  frameAncestors: [NONE],
});

/** Adds HSTS and the content policy, and refuses whatever didn't come by TLS. */
export default plugin(async function tlsOnly(app) {
  const {publicUrl} = app.services.settings;
  // @fastify/helmet would parse these options again for each request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: contentPolicy(publicUrl),
    },
    // Hides the page's address, yet lets the browser name its origin.
    referrerPolicy: {policy: 'strict-origin'},
    xFrameOptions: {action: 'deny'},
  });
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, done),
  );

  app.addHook('onRequest', async ({protocol, routeOptions}) => {
    // A proxy's own health probe has nothing to hide.
    if (protocol === 'https' || routeOptions.url === '/health') return;
    throw new Refusal(400, 'tls_required', `Use Stepwell at ${publicUrl}.`);
  });
});
