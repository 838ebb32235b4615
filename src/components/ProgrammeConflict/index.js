import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {mergePlans} from '../../../domain/programmes/merging.js';
import {useUser} from '../../hooks/index.js';
import {changesFrom, planFor} from '../../hooks/programmeWork/remembered.js';
import {useGetProgrammeQuery} from '../../store/programmes/api.js';
import ChangeList from '../ChangeList/index.js';
import {
  Button,
  ButtonRow,
  Column,
  Notice,
  QueryState,
  Sheet,
} from '../index.js';

export function useConflictTitle({
  updatedByProId,
  updatedByName,
  version,
} = {}) {
  const {t} = useTranslation();
  const by = updatedByProId === useUser()?.id ? 'byYou' : 'byOther';
  return t(`programmes.conflict.${by}`, {name: updatedByName, version});
}

function Overlap({clashes}) {
  const {t} = useTranslation();
  if (clashes.length === 0)
    return <Notice tone="good" message={t('programmes.conflict.apart')} />;
  const things = clashes.map((clash) =>
    t(`programmes.subjects.${clash.subject}`, clash),
  );
  return (
    <Notice
      tone="warning"
      message={t('programmes.conflict.clash', {
        things: [...new Set(things)].join(', '),
      })}
    />
  );
}

/** Shows what was saved under unsaved work. `onChoose` gets the plan to go on with. */
export default function ProgrammeConflict({work, onChoose, onClose}) {
  const {t} = useTranslation();
  const {id, baseVersion, saved, plan} = work;
  const title = useConflictTitle(saved);
  const base = useGetProgrammeQuery({id, version: baseVersion});
  const basePlan = planFor(base.currentData);
  const theirs = planFor(saved);
  const merged = useMemo(
    () => basePlan && mergePlans(basePlan, plan, theirs),
    [basePlan, plan, theirs],
  );
  const choice = (name, chosen) => ({
    title: t(`programmes.conflict.${name}`),
    onPress: () => onChoose(chosen),
  });

  return (
    <Sheet
      title={title}
      subtitle={t('programmes.conflict.kept')}
      onClose={onClose}
      footer={
        merged && (
          <Column gap="sm" grow>
            <ButtonRow>
              <Button {...choice('combine', merged.plan)} />
            </ButtonRow>
            <ButtonRow>
              <Button variant="outline" {...choice('mine', plan)} />
              <Button variant="outline" {...choice('theirs', theirs)} />
            </ButtonRow>
          </Column>
        )
      }
    >
      <QueryState query={base} compact>
        {() => (
          <>
            <Overlap clashes={merged.clashes} />
            <ChangeList changes={changesFrom(basePlan, theirs)} />
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
