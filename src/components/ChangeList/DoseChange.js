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
  const isSameSide = first.before?.side === first.after.side;
  function formatDose(targets) {
    const text = words.dose(isSameSide ? {...targets, side: null} : targets);
    if (!restChanged || targets.restSeconds == null) return text;
    return t('programmes.changes.withRest', {
      dose: text,
      rest: words.duration(targets.restSeconds),
    });
  }

  const lines = [
    !first.before &&
      `${t('programmes.changes.added')} · ${formatDose(first.after)}`,
    ...(progressions
      ? [
          ...progressions.map((one) =>
            t('programmes.changes.then', {what: words.progression(one)}),
          ),
          !throughout && words.runs([{from: first.from, to: spans.at(-1).to}]),
        ]
      : spans.map(
          (span) => `${words.runs([span])}: ${formatDose(span.after)}`,
        )),
  ];

  return (
    <>
      {first.before && (
        <BeforeAfter
          before={formatDose(first.before)}
          after={formatDose(first.after)}
        />
      )}
      {lines.filter(Boolean).map((line) => (
        <Text key={line} variant="small" tone="muted">
          {line}
        </Text>
      ))}
    </>
  );
}
