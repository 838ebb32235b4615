import {useTranslation} from 'react-i18next';
import {MEASURE_PRESETS} from '../../../domain/measures/presets.js';
import {useMeasureFormat} from '../../hooks/useMeasureFormat.js';
import {Card} from '../index.js';
import LineChart from '../LineChart/index.js';
import TargetTag from '../StageCriteria/TargetTag.js';
import LatestValue from './LatestValue.js';
import MeasureActions from './MeasureActions.js';

export default function MeasureCard({measure, client, isEditable, chartProps}) {
  const {t} = useTranslation();
  const {formatValue, targetText} = useMeasureFormat(measure);
  const {name, preset, target, values} = measure;
  const hasValues = values.length > 0;
  // A 0–10 score is drawn on its full scale; other axes fit their values.
  const {min, max} = preset === 'ownActivity' ? MEASURE_PRESETS[preset] : {};

  return (
    <Card
      title={name}
      subtitle={targetText}
      right={target !== null && <TargetTag measure={measure} />}
    >
      {hasValues && <LatestValue measure={measure} />}
      <LineChart
        {...chartProps}
        label={name}
        series={[{key: 'value', label: t('measures.value.label')}]}
        points={values}
        target={target}
        min={min}
        max={max}
        formatValue={formatValue}
        emptyText={t(
          `measures.card.${hasValues ? 'noValuesInPeriod' : 'noValues'}`,
        )}
      />
      {isEditable && <MeasureActions measure={measure} client={client} />}
    </Card>
  );
}
