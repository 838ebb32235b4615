import {mdiBookPlusMultipleOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Button} from '../index.js';
import {useToast} from '../../hooks/index.js';
import {useAddStarterSetMutation} from '../../store/exercises/api.js';

export default function StarterButton(props) {
  const {t} = useTranslation();
  const toast = useToast();
  const [addStarterSet] = useAddStarterSetMutation();

  async function add() {
    const {exercises, templates} = await addStarterSet().unwrap();
    toast(
      t(
        exercises + templates > 0
          ? 'exercises.starter.added'
          : 'exercises.starter.complete',
      ),
    );
  }

  return (
    <Button
      icon={mdiBookPlusMultipleOutline}
      title={t('exercises.starter.add')}
      onPress={add}
      {...props}
    />
  );
}
