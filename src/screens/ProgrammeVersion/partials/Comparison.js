import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {changesBetween} from '../../../../domain/programmes/changes.js';
import ChangeList from '../../../components/ChangeList/index.js';
import {Notice, QueryState, SelectField} from '../../../components/index.js';
import {useGetProgrammeQuery} from '../../../store/programmes/api.js';

/** Always reads from the older version to the newer. */
export default function Comparison({programme, latestVersion}) {
  const {t} = useTranslation();
  const {id, version} = programme;
  const [other, setOther] = useState(version > 1 ? version - 1 : latestVersion);

  function renderChanges(otherProgramme) {
    const changes = changesBetween(
      ...sortBy([programme, otherProgramme], 'version'),
    );
    return changes.length > 0 ? (
      <ChangeList changes={changes} />
    ) : (
      <Notice message={t('history.same')} />
    );
  }

  return (
    <>
      <SelectField
        label={t('history.compareWith')}
        hint={t('history.fromTo', {
          from: Math.min(version, other),
          to: Math.max(version, other),
        })}
        value={other}
        onChange={setOther}
        options={range(latestVersion, 0)
          .filter((value) => value !== version)
          .map((value) => ({
            value,
            label: t('history.version', {version: value}),
          }))}
      />
      <QueryState compact query={useGetProgrammeQuery({id, version: other})}>
        {renderChanges}
      </QueryState>
    </>
  );
}
