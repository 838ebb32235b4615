import {skipToken} from '@reduxjs/toolkit/query/react';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';
import {
  copiedPlan,
  newGroup,
  newPlan,
} from '../../../domain/programmes/editing.js';
import {useGetProgrammeQuery} from '../../store/programmes/api.js';
import {useGetTemplateQuery} from '../../store/templates/api.js';

/** What a new programme starts as, and the query for its template or original, if any. */
export function useFirstPlan({templateId, copyOf, keepPersonal}, startDate) {
  const {t} = useTranslation();
  const template = useGetTemplateQuery(templateId ?? skipToken);
  const original = useGetProgrammeQuery(copyOf ? {id: copyOf} : skipToken);
  const query = (templateId && template) || (copyOf && original);
  const source = query?.currentData;

  const plan = useMemo(() => {
    const newId = () => uuid.v4();
    // After a reload it comes from the address, as text.
    const keeps = String(keepPersonal) === 'true';
    if (source)
      return copiedPlan(source, {startDate, keepPersonal: keeps, newId});
    return newPlan({
      title: t('programmes.details.usualTitle'),
      startDate,
      group: newGroup(newId(), t('programmes.workout.usualName', {number: 1})),
    });
  }, [source, startDate, keepPersonal, t]);

  return {plan, query};
}
