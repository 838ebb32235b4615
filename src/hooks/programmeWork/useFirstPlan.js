import {skipToken} from '@reduxjs/toolkit/query/react';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';
import {
  copiedPlan,
  createContinuationPlan,
  newGroup,
  newPlan,
} from '../../../domain/programmes/editing.js';
import {useGetProgrammeQuery} from '../../store/programmes/api.js';
import {useGetTemplateQuery} from '../../store/templates/api.js';

/** The initial plan of a new programme, and the query for its source, if it has one. */
export function useFirstPlan(
  {templateId, copyOf, continuationOf, keepPersonal},
  today,
) {
  const {t} = useTranslation();
  const originalId = copyOf ?? continuationOf;
  const template = useGetTemplateQuery(templateId ?? skipToken);
  const original = useGetProgrammeQuery(
    originalId ? {id: originalId} : skipToken,
  );
  const query = (templateId && template) || (originalId && original);
  const source = query?.currentData;

  const plan = useMemo(() => {
    const newId = () => uuid.v4();
    if (!source) {
      return newPlan({
        title: t('programmes.details.usualTitle'),
        startDate: today,
        group: newGroup(
          newId(),
          t('programmes.workout.usualName', {number: 1}),
        ),
      });
    }
    if (continuationOf) return createContinuationPlan(source, {today, newId});
    // `keepPersonal` is a string when it is parsed from a deep link.
    return copiedPlan(source, {
      startDate: today,
      keepPersonal: String(keepPersonal) === 'true',
      newId,
    });
  }, [source, today, continuationOf, keepPersonal, t]);

  return {plan, query};
}
