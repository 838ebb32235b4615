import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../../hooks/index.js';

/** Writes a dose, which may be half typed. */
export function useDoseText() {
  const {t} = useTranslation();
  const format = useFormat();
  return (dose) =>
    dose.sets == null || Object.values(dose).some(Number.isNaN)
      ? t('programmes.item.unfinished')
      : format.dose(dose);
}
