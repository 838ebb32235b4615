import {VitePWA} from 'vite-plugin-pwa';
import {light} from '../src/assets/styles/colors.js';

const describeIcon = (name, size, purpose) => ({
  src: `${name}-${size}.png`,
  sizes: `${size}x${size}`,
  type: 'image/png',
  purpose,
});

const manifest = {
  id: '/app/',
  name: 'Stepwell',
  short_name: 'Stepwell',
  lang: 'en-GB',
  theme_color: light.brand,
  background_color: light.brand,
  icons: [
    describeIcon('icon', 192, 'any'),
    describeIcon('icon', 512, 'any'),
    describeIcon('icon-maskable', 512, 'maskable'),
  ],
};

/**
 * A Vite plugin that writes the web app manifest and sw.js. The worker precaches
 * the build output and has no runtime cache, so it never stores an API response.
 */
export const generateServiceWorker = () =>
  VitePWA({
    manifest,
    // Without a trailing slash, so that the bare /app URL opens offline too.
    scope: '/app',
    // web/serviceWorker.js registers the worker and decides when it activates.
    injectRegister: false,
    includeManifestIcons: false,
    workbox: {
      globPatterns: ['**/*.{html,js,css,woff2,svg,png}'],
      // The entry chunk contains the time zone table and is about 2 MB uncompressed.
      maximumFileSizeToCacheInBytes: 4_000_000,
      navigateFallbackAllowlist: [/^\/app($|[/?])/],
      clientsClaim: true,
      inlineWorkboxRuntime: true,
    },
  });
