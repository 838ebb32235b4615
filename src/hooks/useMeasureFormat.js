import {useTranslation} from 'react-i18next';
import {appendUnit} from '../../domain/measures/units.js';
import {useFormat} from './useFormat.js';

/** Returns `formatValue(number)` in the measure's unit, and `targetText` (null without a target). */
export function useMeasureFormat({unit, direction, target}) {
  const {t} = useTranslation();
  const format = useFormat();
  const formatValue = (value) => appendUnit(format.number(value), unit);
  const targetText =
    target === null
      ? null
      : t(`measures.card.targets.${direction}`, {target: formatValue(target)});
  return {formatValue, targetText};
}
