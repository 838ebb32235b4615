import {useTranslation} from 'react-i18next';

/** The LineChart props that all of a period's charts share: `from`, `to` and `markers`. */
export function useTimeline({from, to, versionChanges, stageChanges}) {
  const {t} = useTranslation();
  const versionMarkers = versionChanges.map(({date, title, version}) => ({
    date,
    label: t('progress.markers.versionLabel', {version}),
    description: t('progress.markers.version', {title, version}),
    isMajor: false,
  }));
  const stageMarkers = stageChanges.map(({date, stage}) => {
    const label = t(`common.stages.${stage}`);
    const description = t('progress.markers.stage', {stage: label});
    return {date, label, description, isMajor: true};
  });
  return {from, to, markers: [...versionMarkers, ...stageMarkers]};
}
