import {useNavigation} from '@react-navigation/native';
import truncate from 'lodash/truncate.js';
import {useTranslation} from 'react-i18next';
import {NAME_LENGTH} from '../../../../domain/exercises/schema.js';
import {useToast} from '../../../hooks/index.js';
import {useSaveExerciseMutation} from '../../../store/exercises/api.js';

/** Gives a function that saves a copy of an exercise and turns the screen to it. */
export function useDuplicate() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [saveExercise] = useSaveExerciseMutation();

  return async ({id, name, ...fields}) => {
    const length = NAME_LENGTH - t('exercises.copyName', {name: ''}).length;
    const copy = await saveExercise({
      ...fields,
      name: t('exercises.copyName', {
        name: truncate(name, {length, omission: '…'}),
      }),
    }).unwrap();
    navigation.setParams({exerciseId: copy.id});
    toast(t('exercises.duplicated'));
  };
}
