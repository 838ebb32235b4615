import {mdiRestore} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/index.js';
import {useToast} from '../../../hooks/index.js';
import {useSaveProgrammeMutation} from '../../../store/programmes/api.js';

/** Saves an old version as the next draft, so it is reviewed before the client sees it. */
export default function RestoreButton({programme, latestVersion}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [save] = useSaveProgrammeMutation();
  const {id, clientId} = programme;

  async function restore() {
    const {version} = await save({
      ...programme,
      baseVersion: latestVersion,
      publish: false,
    }).unwrap();
    if (version === latestVersion) return toast(t('history.restore.same'));
    toast(t('history.restore.done', {from: programme.version, to: version}));
    navigation.replace('ProgrammeEditor', {clientId, programmeId: id});
  }

  return (
    <Button
      icon={mdiRestore}
      title={t('history.restore.action', {version: latestVersion + 1})}
      onPress={restore}
    />
  );
}
