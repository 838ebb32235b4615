import {useTranslation} from 'react-i18next';
import {getFirstName} from '../../../../domain/names.js';
import {lastDayOf} from '../../../../domain/schedule.js';
import {Notice} from '../../../components/index.js';
import {useFormat} from '../../../hooks/index.js';

/** What publishing will do to the client's days. */
export default function Effect({
  work: {id, client, plan, today},
  waits,
  replaces,
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const startsLater = plan.startDate > today;
  const isOver = lastDayOf(plan) < today;
  const leavesGap = replaces && startsLater && !waits;

  const sentences = Object.entries({
    waits,
    over: isOver,
    startsLater: startsLater && !waits,
    fromToday: !startsLater && !isOver,
    runsOn: replaces && waits,
    replaces: replaces && !waits,
    logsKept: client.liveProgrammeId === id && client.logCount > 0,
  }).flatMap(([name, applies]) =>
    applies
      ? t(`programmes.effect.${name}`, {
          name: getFirstName(client.name),
          date: format.date(plan.startDate),
          lastDay: format.date(lastDayOf(plan)),
          count: client.logCount,
        })
      : [],
  );

  return (
    <Notice
      tone={isOver || leavesGap ? 'warning' : 'info'}
      message={sentences.join(' ')}
    />
  );
}
