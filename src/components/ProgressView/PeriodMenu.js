import {mdiMenuDown} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {WEEK_COUNTS} from '../../../domain/progress/period.js';
import {Button, Menu} from '../index.js';

export default function PeriodMenu({weekCount, onChange}) {
  const {t} = useTranslation();
  const period = t(`progress.periods.${weekCount}`);

  return (
    <Menu
      label={t('progress.period')}
      items={WEEK_COUNTS.map((option) => ({
        title: t(`progress.periods.${option}`),
        selected: option === weekCount,
        onPress: () => onChange(option),
      }))}
      trigger={(open) => (
        <Button
          variant="outline"
          small
          title={period}
          label={t('progress.periodLabel', {period})}
          iconRight={mdiMenuDown}
          aria-haspopup="menu"
          onPress={open}
        />
      )}
    />
  );
}
