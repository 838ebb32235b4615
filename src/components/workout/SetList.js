import {mdiMinus, mdiPlus} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MOST_SETS} from '../../../domain/logs/schema.js';
import {
  addSet,
  enterValue,
  isValidSet,
  markSet,
  removeLastSet,
} from '../../../domain/logs/session.js';
import {isLikelyTypo} from '../../../domain/logs/targets.js';
import {Button, Card, Row} from '../index.js';
import SetInputs from './SetInputs.js';
import SetRow from './SetRow.js';

/** The sets of the exercise `at` one place in a session. Other props are the Card's. */
export default function SetList({
  session,
  at,
  update,
  lastTime = [],
  onSetDone = (index) => update(markSet, at, index, true),
  ...card
}) {
  const {t} = useTranslation();
  const item = session.about.targets[at];
  const {sets} = session.rounds[at];
  const [chosen, setChosen] = useState(null);
  const [withLoad, setWithLoad] = useState(
    () =>
      item.targetLoadKg != null ||
      [...sets, ...lastTime].some(({loadKg}) => loadKg != null),
  );
  const openSet =
    sets.find((set) => !isValidSet(set)) ??
    sets[chosen] ??
    sets.find(({done}) => !done);
  // A load carries on to later sets, so only the first match gets the warning.
  const typoIndex = sets.findIndex(
    (set) => isValidSet(set) && isLikelyTypo(set, item),
  );

  function tick(set, index) {
    if (set.done) update(markSet, at, index, false);
    else if (isValidSet(set)) onSetDone(index);
    setChosen(null);
  }

  function addLoad() {
    setWithLoad(true);
    if (!openSet) setChosen(0);
  }

  const link = (name, icon, onPress) => (
    <Button
      variant="clear"
      small
      icon={icon}
      title={t(`logs.sets.${name}`)}
      onPress={onPress}
    />
  );

  return (
    <Card list role="group" aria-label={item.name} {...card}>
      {sets.map((set, index) => (
        <SetRow
          key={index}
          set={set}
          number={index + 1}
          open={set === openSet}
          lastTime={lastTime[index]}
          hasLikelyTypo={index === typoIndex}
          onOpen={() => setChosen(index)}
          onTick={() => tick(set, index)}
        >
          <SetInputs
            set={set}
            item={item}
            withLoad={withLoad}
            onChange={(field, value) =>
              update(enterValue, at, index, field, value)
            }
          />
        </SetRow>
      ))}
      <Row wrap gap="xs">
        {sets.length < MOST_SETS &&
          link('add', mdiPlus, () => update(addSet, at))}
        {sets.length > item.sets &&
          link('remove', mdiMinus, () => update(removeLastSet, at))}
        {!withLoad && link('addLoad', mdiPlus, addLoad)}
      </Row>
    </Card>
  );
}
