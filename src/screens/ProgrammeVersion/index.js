import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup, QueryState, Screen} from '../../components/index.js';
import PlanView from '../../components/PlanView/index.js';
import ProgrammeSummary from '../../components/ProgrammeSummary/index.js';
import VersionMenu from '../../components/VersionMenu/index.js';
import {useFormat} from '../../hooks/index.js';
import {useGetClientQuery} from '../../store/clients/api.js';
import {useListExercisesQuery} from '../../store/exercises/api.js';
import {useGetProgrammeQuery} from '../../store/programmes/api.js';
import Comparison from './partials/Comparison.js';
import RestoreButton from './partials/RestoreButton.js';

export default function ProgrammeVersion({route}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {clientId, programmeId: id} = route.params;
  const version = Number(route.params.version);
  const query = useGetProgrammeQuery({id, version});
  const programme = query.currentData;
  const latestVersion =
    useGetProgrammeQuery({id}).currentData?.version ?? version;
  const isArchived =
    useGetClientQuery(clientId).currentData?.status === 'archived';
  const exercises = useListExercisesQuery().currentData;
  const [view, setView] = useState(version > 1 ? 'changes' : 'whole');

  return (
    <Screen
      title={t('history.version', {version})}
      subtitle={
        programme &&
        `${programme.updatedByName} · ${format.dayTime(programme.updatedAt)}`
      }
      actions={<VersionMenu programme={programme} />}
      footer={
        programme &&
        !isArchived &&
        version < latestVersion && (
          <RestoreButton programme={programme} latestVersion={latestVersion} />
        )
      }
    >
      {programme && <ProgrammeSummary programme={programme} />}
      {latestVersion > 1 && (
        <ChipGroup
          hideLabel
          label={t('history.views.label')}
          value={view}
          onChange={setView}
          options={['changes', 'whole'].map((value) => ({
            value,
            label: t(`history.views.${value}`),
          }))}
        />
      )}
      <QueryState query={query}>
        {() =>
          view === 'whole' ? (
            <PlanView programme={programme} exercises={exercises} />
          ) : (
            <Comparison programme={programme} latestVersion={latestVersion} />
          )
        }
      </QueryState>
    </Screen>
  );
}
