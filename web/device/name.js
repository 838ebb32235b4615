// In order: most browsers also claim to be those listed after them.
const BROWSERS = [
  ['Edge', /Edg/],
  ['Opera', /OPR/],
  ['Samsung Internet', /SamsungBrowser/],
  ['Firefox', /Firefox|FxiOS/],
  ['Chrome', /Chrome|CriOS/],
  ['Safari', /Safari/],
];
const SYSTEMS = [
  ['iPhone', /iPhone/],
  ['iPad', /iPad/],
  ['Android', /Android/],
  ['Windows', /Windows/],
  ['Mac', /Macintosh/],
  ['ChromeOS', /CrOS/],
  ['Linux', /Linux/],
];

export const nameBrowser = (userAgent) =>
  [BROWSERS, SYSTEMS]
    .map((names) => names.find(([, sign]) => sign.test(userAgent))?.[0])
    .filter(Boolean)
    .join(' · ') || 'Web';
