import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import uuid from 'react-native-uuid';
import {latestOf} from '../../../../domain/dates.js';
import {applySchema} from '../../../../domain/templates/schema.js';
import {space} from '../../../assets/styles/index.js';
import ClientChecklist from '../../../components/ClientChecklist/index.js';
import {
  Button,
  Column,
  DateField,
  FormError,
  Sheet,
} from '../../../components/index.js';
import {
  useConfirm,
  useForm,
  useFormat,
  useToast,
  useToday,
} from '../../../hooks/index.js';
import {useApplyTemplateMutation} from '../../../store/templates/api.js';

function getOutcome({publish, startDate}, today) {
  if (!publish) return 'drafted';
  return startDate > today ? 'scheduled' : 'published';
}

export default function ApplySheet({templateId, onClose}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const format = useFormat();
  const today = useToday();
  const [apply] = useApplyTemplateMutation();
  const [requestId] = useState(() => uuid.v4());
  const form = useForm({
    schema: applySchema,
    defaultValues: {clientIds: [], startDate: today, requestId},
    async onSubmit(values) {
      const count = values.clientIds.length;
      const date = format.date(latestOf(values.startDate, today));
      const question = {
        title: t('templates.apply.confirm', {count}),
        message: t('templates.apply.confirmMessage', {date}),
        confirmTitle: t('templates.apply.publish'),
      };
      if (values.publish && !(await confirm(question))) return;
      await apply({id: templateId, ...values}).unwrap();
      onClose();
      toast(t(`templates.apply.${getOutcome(values, today)}`, {count, date}));
    },
  });

  function submit(publish) {
    form.setValue('publish', publish);
    return form.submit();
  }

  return (
    <Sheet
      scroll={false}
      title={t('templates.apply.action')}
      subtitle={t('templates.apply.hint')}
      onClose={onClose}
      footer={[
        <Button
          key="drafts"
          variant="outline"
          title={t('templates.apply.drafts')}
          onPress={() => submit(false)}
        />,
        <Button
          key="publish"
          title={t('templates.apply.publish')}
          onPress={() => submit(true)}
        />,
      ]}
    >
      <Column style={styles.fields}>
        <DateField
          form={form}
          name="startDate"
          label={t('templates.apply.startDate')}
        />
        <FormError form={form} />
      </Column>
      <ClientChecklist
        value={form.watch('clientIds')}
        onChange={(ids) =>
          form.setValue('clientIds', ids, {
            shouldValidate: form.formState.isSubmitted,
          })
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({fields: {paddingHorizontal: space.lg}});
