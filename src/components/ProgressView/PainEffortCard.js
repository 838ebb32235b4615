import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/index.js';
import {Card} from '../index.js';
import Legend from '../LineChart/Legend.js';
import LogChart from './LogChart.js';

export default function PainEffortCard({progress, height}) {
  const {t} = useTranslation();
  const format = useFormat();
  const title = t('progress.scores.title');
  const series = [
    {key: 'pain', label: t('progress.scores.pain'), tone: 'bad'},
    {key: 'effort', label: t('progress.scores.effort'), dashed: true},
  ];

  return (
    <Card
      title={title}
      right={progress.logs.length > 0 && <Legend series={series} />}
    >
      <LogChart
        progress={progress}
        label={title}
        height={height}
        series={series}
        points={progress.logs}
        max={10}
        formatValue={(score) =>
          t('progress.scores.outOfTen', {score: format.number(score)})
        }
        emptyText={t('progress.scores.empty')}
      />
    </Card>
  );
}
