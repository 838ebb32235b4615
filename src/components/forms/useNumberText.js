import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {numberText} from '../../../domain/doseText.js';
import {decimalProblem, parseDecimal} from '../../../domain/numbers.js';
import {useDevice} from '../../hooks/useDevice.js';

function keypadFor({decimal, min}) {
  // Number pads have no minus sign.
  if (min < 0) return 'text';
  return decimal ? 'decimal' : 'numeric';
}

/**
 * Edits a number as text. `onChange` gets null for an empty field and NaN for
 * text that isn't a number, which stays on screen with its `problem`.
 */
export function useNumberText({value, onChange, min, max, decimal, onBlur}) {
  const {t} = useTranslation();
  const {locale} = useDevice();
  const [typed, setTyped] = useState(null);
  const isNumber = Number.isFinite(value);
  const written = isNumber
    ? numberText(value, {locale: locale.languageTag})
    : '';

  function findProblem() {
    if (typed && decimalProblem(typed)) return decimalProblem(typed);
    if (!isNumber) return null;
    if (value > max) return t('common.fields.atMost', {max});
    // "1" is too small only until it has become "15".
    if (value < min && typed === null) return t('common.fields.atLeast', {min});
    return decimal || Number.isInteger(value) ? null : t('common.fields.whole');
  }

  return {
    text: typed ?? written,
    problem: findProblem(),
    inputMode: keypadFor({decimal, min}),
    type(text) {
      setTyped(text);
      onChange(parseDecimal(text));
    },
    set(number) {
      setTyped(null);
      onChange(number);
    },
    onBlur(event) {
      if (!typed || !decimalProblem(typed)) setTyped(null);
      onBlur?.(event);
    },
  };
}
