import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {PLAN_FIELDS} from '../../../../domain/programmes/plan.js';
import {planProblem} from '../../../../domain/programmes/problems.js';
import {useToast} from '../../../hooks/index.js';
import {useSaveWork} from '../../../hooks/programmeWork/useSaveWork.js';

/** The ways to save. Each first leads to whatever would stop it. */
export function useSaving(work, params, {goTo, openSheet}, history) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [save, isSaving] = useSaveWork(work);

  function isSound({publishing}) {
    const problem = planProblem(work.plan, {publishing});
    if (!problem) return true;
    const {field, name, message, groupKey} = problem;
    goTo({...problem, reveal: true});
    toast.error({message: name ? `${name}: ${message}` : message});
    if (work.published && PLAN_FIELDS.includes(field)) openSheet('details');
    if (field === 'name' || field === 'weekNumbers')
      openSheet('workout', {groupKey});
    return false;
  }

  function onSaved({id, version}) {
    history.rebaseSnapshots(version);
    toast(t('programmes.editor.saved', {version}));
    navigation.replaceParams({clientId: work.clientId, programmeId: id});
  }

  return {
    isSaving,
    async saveDraft() {
      if (!isSound({publishing: false})) return;
      if (work.isBehind || !(await save({publish: false, onSaved})))
        openSheet('conflict');
    },
    review() {
      if (isSound({publishing: true}))
        navigation.navigate('ProgrammeReview', params);
    },
    saveAsTemplate() {
      if (isSound({publishing: true})) openSheet('template');
    },
  };
}
