const IMPERIAL_REGIONS = ['US', 'LR', 'MM'];

export function readLocale() {
  const {locale, hour12} = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const {region} = new Intl.Locale(locale);
  return {
    languageTag: locale,
    timeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24HourClock: !hour12,
    usesMetric: !IMPERIAL_REGIONS.includes(region),
  };
}
