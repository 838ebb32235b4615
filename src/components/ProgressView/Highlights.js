import {useTranslation} from 'react-i18next';
import {findLargestGain} from '../../../domain/progress/metrics.js';
import {useFormat} from '../../hooks/index.js';
import {Row, StatTile} from '../index.js';

export default function Highlights({progress}) {
  const {t} = useTranslation();
  const format = useFormat();
  const logCount = progress.logs.length;
  const gain = findLargestGain(progress.exercises, format.style);

  return (
    <Row wrap>
      <StatTile
        value={format.percent(progress.recentAdherence)}
        label={t('progress.lastSevenDays')}
      />
      <StatTile
        value={format.number(logCount)}
        label={t('progress.workouts', {count: logCount})}
      />
      {gain && (
        <StatTile
          value={`+${gain.formatValue(gain.latest - gain.first)}`}
          label={gain.exercise.name}
        />
      )}
    </Row>
  );
}
