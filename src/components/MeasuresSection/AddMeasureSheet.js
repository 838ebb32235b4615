import {
  mdiAngleAcute,
  mdiAngleObtuse,
  mdiHumanHandsup,
  mdiRuler,
  mdiSeatOutline,
  mdiStarOutline,
  mdiTimerOutline,
  mdiYoga,
} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MEASURE_PRESETS} from '../../../domain/measures/presets.js';
import {Card, IconTile, ListRow, Sheet} from '../index.js';
import MeasureSheet from './MeasureSheet.js';

const ICONS = {
  kneeFlexion: mdiAngleAcute,
  kneeExtensionDeficit: mdiAngleObtuse,
  shoulderFlexion: mdiHumanHandsup,
  timedUpAndGo: mdiTimerOutline,
  chairStand: mdiSeatOutline,
  singleLegStand: mdiYoga,
  ownActivity: mdiStarOutline,
  custom: mdiRuler,
};

const BLANK_MEASURE = {
  preset: null,
  name: '',
  unit: '',
  direction: 'higher',
  target: null,
  criterionStage: null,
};

/** Offers the presets, then shows the form for the selected one. */
export default function AddMeasureSheet({client, onClose}) {
  const {t} = useTranslation();
  const [measure, setMeasure] = useState(null);
  if (measure)
    return <MeasureSheet measure={measure} client={client} onClose={onClose} />;

  function selectPreset(preset) {
    const {unit, direction} = MEASURE_PRESETS[preset];
    const name =
      preset === 'ownActivity' ? '' : t(`measures.presets.${preset}.title`);
    setMeasure({...BLANK_MEASURE, preset, name, unit, direction});
  }

  const renderOption = (key, onPress) => (
    <ListRow
      key={key}
      left={<IconTile icon={ICONS[key]} size={40} />}
      title={t(`measures.presets.${key}.title`)}
      subtitle={t(`measures.presets.${key}.hint`)}
      onPress={onPress}
    />
  );

  return (
    <Sheet title={t('measures.add')} subtitle={client.name} onClose={onClose}>
      <Card list>
        {Object.keys(MEASURE_PRESETS).map((preset) =>
          renderOption(preset, () => selectPreset(preset)),
        )}
        {renderOption('custom', () => setMeasure(BLANK_MEASURE))}
      </Card>
    </Sheet>
  );
}
