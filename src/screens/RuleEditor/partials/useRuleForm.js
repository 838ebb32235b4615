import {useNavigation} from '@react-navigation/native';
import pick from 'lodash/pick.js';
import {useTranslation} from 'react-i18next';
import {ruleFields, ruleSchema} from '../../../../domain/engagement/schema.js';
import {
  useConfirm,
  useForm,
  useFormat,
  useLeaveGuard,
  useToast,
} from '../../../hooks/index.js';
import {
  useDeleteRuleMutation,
  useLazyPreviewRuleQuery,
  useSaveRuleMutation,
} from '../../../store/engagement/api.js';

export function useRuleForm({id, ...rule}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const format = useFormat();
  const toast = useToast();
  const [preview] = useLazyPreviewRuleQuery();
  const [save] = useSaveRuleMutation();
  const [deleteRule] = useDeleteRuleMutation();

  async function agreesToNextRun(values) {
    const {nextRunCount: count, nextRunAt} = await preview({
      id,
      ...values,
    }).unwrap();
    return (
      count === 0 ||
      confirm({
        title: t('engagement.editor.confirmSave'),
        message: t('engagement.editor.nextRun', {
          count,
          time: format.time(nextRunAt),
        }),
        confirmTitle: t('common.save'),
      })
    );
  }

  const form = useForm({
    schema: ruleSchema,
    values: pick(rule, Object.keys(ruleFields.shape)),
    resetOptions: {keepDirtyValues: true},
    async onSubmit(values) {
      if (values.enabled && !(await agreesToNextRun(values))) return;
      await save({id, ...values}).unwrap();
      leave(t('engagement.editor.saved'));
    },
  });
  const allowLeaving = useLeaveGuard(form.isDirty);

  function leave(message) {
    toast(message);
    allowLeaving();
    navigation.goBack();
  }

  async function remove() {
    const agreed = await confirm({
      title: t('engagement.editor.confirmDelete'),
      message: t('engagement.editor.deleteMessage'),
      confirmTitle: t('common.delete'),
      danger: true,
    });
    if (!agreed) return;
    await deleteRule(id).unwrap();
    leave(t('engagement.editor.deleted'));
  }

  return {form, remove};
}
