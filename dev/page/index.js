// Browsers treat pro.localhost and localhost as different sites, and private
// windows deny storage to cross-site frames. Subdomains of this host are same-site.
const pageUrl = new URL(`http://stepwell.localhost:${location.port}/dev`);

// Older Safari resolves no subdomain of localhost. It gets the page without its frames.
const isReachable = (url) =>
  fetch(url, {mode: 'no-cors'}).then(
    () => true,
    () => false,
  );

if (location.hostname === 'localhost' && (await isReachable(pageUrl)))
  location.replace(pageUrl);
else await import('./page.js');
