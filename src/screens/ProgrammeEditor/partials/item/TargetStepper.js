import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {
  shownAmount,
  shownRange,
  storedAmount,
  takesDecimals,
} from '../../../../../domain/programmes/progression.js';
import {Stepper} from '../../../../components/index.js';
import {useFormat} from '../../../../hooks/index.js';

const STEPS = {targetSeconds: 5, targetMetres: 50, restSeconds: 15};

/** How a Stepper moves through one target's amounts. */
export function steppingOf(field, units) {
  const [min, max] = shownRange(field, units);
  return {min, max, step: STEPS[field] ?? 1, decimal: takesDecimals(field)};
}

/** `onChange(fields, isTyping)` gets the amount as it is stored. */
export default function TargetStepper({field, dose, onChange, ...props}) {
  const {t} = useTranslation();
  const {units} = useFormat();
  const isTyping = useRef(false);
  return (
    <Stepper
      label={t(`programmes.targets.${field}`, {units})}
      placeholder="–"
      value={shownAmount(field, dose[field], units)}
      onChange={(amount) =>
        onChange(
          {[field]: storedAmount(field, amount, units)},
          isTyping.current,
        )
      }
      onFocus={() => (isTyping.current = true)}
      onBlur={() => (isTyping.current = false)}
      {...steppingOf(field, units)}
      {...props}
    />
  );
}
