import {mdiContentCopy, mdiTrashCanOutline} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import DemoField from '../../../components/ExerciseForm/DemoField.js';
import DoseFields from '../../../components/ExerciseForm/DoseFields.js';
import EquipmentFields from '../../../components/ExerciseForm/EquipmentFields.js';
import TextFields from '../../../components/ExerciseForm/TextFields.js';
import {useExerciseForm} from '../../../components/ExerciseForm/useExerciseForm.js';
import {
  Button,
  Card,
  Columns,
  IconButton,
  Notice,
  Screen,
} from '../../../components/index.js';
import {
  useConfirmDiscard,
  useConfirm,
  useLeaveGuard,
  useToast,
} from '../../../hooks/index.js';
import {getExerciseDraftKey} from '../../../store/drafts/keys.js';
import {useDeleteExerciseMutation} from '../../../store/exercises/api.js';
import Usage from './Usage.js';
import {useDuplicate} from './useDuplicate.js';
import {useKeptDraft} from './useKeptDraft.js';

export default function Editor({exercise}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const duplicate = useDuplicate();
  const [deleteExercise] = useDeleteExerciseMutation();
  const {id, name} = exercise;
  const {form, demo, unsaved, save} = useExerciseForm(exercise, (saved) =>
    leave(t('exercises.saved', {name: saved.name})),
  );
  const forgetDraft = useKeptDraft(form, getExerciseDraftKey(exercise));
  const allowLeaving = useLeaveGuard(unsaved, {onDiscard: forgetDraft});

  function leave(message) {
    forgetDraft();
    allowLeaving();
    navigation.goBack();
    toast(message);
  }

  async function remove() {
    const agreed = await confirm({
      title: t('exercises.delete.title', {name}),
      message: t('exercises.delete.message'),
      confirmTitle: t('common.delete'),
      danger: true,
    });
    if (!agreed) return;
    await deleteExercise(id).unwrap();
    leave(t('exercises.delete.done', {name}));
  }

  async function copy() {
    if (unsaved && !(await confirmDiscard())) return;
    await duplicate(exercise);
    forgetDraft();
  }

  return (
    <Screen
      title={t(id ? 'exercises.edit' : 'exercises.new')}
      actions={
        id && (
          <>
            <IconButton
              icon={mdiContentCopy}
              label={t('exercises.duplicate')}
              onPress={copy}
            />
            <IconButton
              icon={mdiTrashCanOutline}
              label={t('exercises.delete.action')}
              onPress={remove}
            />
          </>
        )
      }
      footer={<Button title={t('exercises.save')} onPress={save} />}
      onRetry={form.retry}
    >
      {exercise.deletedAt && (
        <Notice tone="warning" message={t('exercises.hidden')} />
      )}
      {exercise.starterKey && (
        <Notice
          title={t('exercises.starter.title')}
          message={t('exercises.starter.review')}
        />
      )}
      <Columns>
        <>
          <Card>
            <TextFields form={form} lines={6} />
          </Card>
          <Card
            title={t('exercises.fields.dose')}
            subtitle={t('exercises.fields.doseHint')}
          >
            <DoseFields form={form} />
          </Card>
        </>
        <>
          <Card title={t('exercises.fields.demo')}>
            <DemoField form={form} demo={demo} />
          </Card>
          <Card title={t('exercises.fields.equipment')}>
            <EquipmentFields form={form} hideLabel />
          </Card>
          {id && <Usage exerciseId={id} />}
        </>
      </Columns>
    </Screen>
  );
}
