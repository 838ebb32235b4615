<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="theme-color"
      content="#0077C8"
      media="(prefers-color-scheme: light)"
    />
    <meta
      name="theme-color"
      content="#0D3F66"
      media="(prefers-color-scheme: dark)"
    />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <title>Stepwell</title>
  </head>
  <body>
    <noscript>Stepwell needs JavaScript. Turn it on, then reload.</noscript>
    <div id="root"></div>
    <script type="module" src="./index.js"></script>
  </body>
</html>
