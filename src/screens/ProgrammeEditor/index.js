import {useTranslation} from 'react-i18next';
import {QueryState, Screen} from '../../components/index.js';
import {useWork} from '../../hooks/programmeWork/useWork.js';
import Editor from './partials/Editor.js';

export default function ProgrammeEditor({route}) {
  const {t} = useTranslation();
  const work = useWork(route.params);

  if (work.query.currentData)
    return <Editor work={work} params={route.params} />;
  return (
    <Screen title={t('programmes.editor.title')}>
      <QueryState query={work.query} />
    </Screen>
  );
}
