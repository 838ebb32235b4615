import pick from 'lodash/pick.js';
import {useTranslation} from 'react-i18next';
import {ONSET_KINDS, profileSchema} from '../../../domain/clients/schema.js';
import {
  Button,
  Card,
  ChipGroup,
  DateField,
  FormError,
  QueryState,
  Screen,
  TextField,
} from '../../components/index.js';
import {useForm, useLeaveGuard, useToast} from '../../hooks/index.js';
import {useGetClientQuery} from '../../store/clients/api.js';
import {useChangeClientMutation} from '../../store/clients/recordApi.js';
import Conditions from './partials/Conditions.js';

const schema = profileSchema.omit({stage: true});

function Fields({form}) {
  const {t} = useTranslation();
  return (
    <>
      <Card>
        <TextField
          form={form}
          name="goals"
          lines={2}
          label={t('clients.profile.goals')}
          placeholder={t('clients.profile.goalsExample')}
        />
        <TextField
          form={form}
          name="precautions"
          lines={2}
          label={t('clients.profile.precautions')}
          hint={t('clients.profile.precautionsHint')}
        />
      </Card>
      <Conditions form={form} name="conditionTags" />
      <Card>
        <ChipGroup
          form={form}
          name="onsetKind"
          label={t('clients.profile.onset')}
          options={ONSET_KINDS.map((value) => ({
            value,
            label: t(`clients.profile.onsetKinds.${value}`),
          }))}
        />
        <DateField
          form={form}
          name="onsetDate"
          clearable
          label={t(`clients.profile.onsetDate.${form.watch('onsetKind')}`)}
        />
        <TextField
          form={form}
          name="phone"
          kind="phone"
          autoComplete="off"
          label={t('clients.profile.phone')}
          onSubmitEditing={form.submit}
        />
      </Card>
      <FormError form={form} />
    </>
  );
}

export default function ClientProfile({navigation, route}) {
  const {t} = useTranslation();
  const toast = useToast();
  const {clientId} = route.params;
  const record = useGetClientQuery(clientId);
  const client = record.currentData;
  const [changeClient] = useChangeClientMutation();
  const form = useForm({
    schema,
    values: client && pick(client, Object.keys(schema.shape)),
    resetOptions: {keepDirtyValues: true},
    async onSubmit(values) {
      // Only what was edited here, so a colleague's change to the rest stands.
      const edits = pick(values, Object.keys(dirtyFields));
      await changeClient({clientId, ...edits}).unwrap();
      toast(t('clients.profile.saved'));
      allowLeaving();
      navigation.goBack();
    },
  });
  const {dirtyFields} = form.formState;
  const allowLeaving = useLeaveGuard(form.isDirty);

  return (
    <Screen
      title={t('clients.profile.title')}
      subtitle={client?.name}
      width="narrow"
      onRetry={form.retry}
      footer={
        client && <Button title={t('common.save')} onPress={form.submit} />
      }
    >
      <QueryState query={record}>{() => <Fields form={form} />}</QueryState>
    </Screen>
  );
}
