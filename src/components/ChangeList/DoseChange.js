import {useTranslation} from 'react-i18next';
import {progressionsAcross} from '../../../domain/programmes/progression.js';
import {useProgrammeWords} from '../../hooks/useProgrammeWords.js';
import {Text} from '../index.js';
import BeforeAfter from './BeforeAfter.js';

/** The first changed dose, then the later ones: as a progression if they are one. */
export default function DoseChange({change: {spans, throughout}}) {
  const {t} = useTranslation();
  const words = useProgrammeWords();
  const [first] = spans;
  const progressions = progressionsAcross(spans, words.units);
  const restChanged = spans.some(
    ({before, after}) => (before?.restSeconds ?? null) !== after.restSeconds,
  );
  const dose = (targets) =>
    restChanged && targets.restSeconds != null
      ? t('programmes.changes.withRest', {
          dose: words.dose(targets),
          rest: words.duration(targets.restSeconds),
        })
      : words.dose(targets);

  const lines = [
    !first.before && `${t('programmes.changes.added')} · ${dose(first.after)}`,
    ...(progressions
      ? [
          ...progressions.map((one) =>
            t('programmes.changes.then', {what: words.progression(one)}),
          ),
          !throughout && words.runs([{from: first.from, to: spans.at(-1).to}]),
        ]
      : spans.map((span) => `${words.runs([span])}: ${dose(span.after)}`)),
  ];

  return (
    <>
      {first.before && (
        <BeforeAfter before={dose(first.before)} after={dose(first.after)} />
      )}
      {lines.filter(Boolean).map((line) => (
        <Text key={line} variant="small" tone="muted">
          {line}
        </Text>
      ))}
    </>
  );
}
