import {mdiCameraOutline, mdiImageOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {sizeProblem} from '../../../domain/media/limits.js';
import {space} from '../../assets/styles/index.js';
import {useDevice, useToast} from '../../hooks/index.js';
import {IconButton, Menu} from '../index.js';

/** Hands `onPhoto` a file that outlasts a restart. */
export default function AttachButton({askForPhotos, onPhoto}) {
  const {t} = useTranslation();
  const toast = useToast();
  const {files} = useDevice();
  const label = t('messages.attach.label');

  async function attach(file) {
    if (!file) return;
    const problem = sizeProblem('image', file.size);
    if (problem) {
      toast.error({message: problem});
      await files.release(file);
    } else {
      await onPhoto(await files.keep(file));
    }
  }

  const take = async () => attach(await files.takePhoto());
  const pick = async () =>
    (await askForPhotos()) !== 'denied' && attach(await files.pickPhoto());

  const button = (onPress) => (
    <IconButton
      icon={mdiCameraOutline}
      size={26}
      tone="accent"
      label={label}
      onPress={onPress}
      style={styles.atEdge}
    />
  );
  if (!files.hasCamera) return button(pick);
  return (
    <Menu
      label={label}
      trigger={button}
      items={[
        {
          title: t('messages.attach.take'),
          icon: mdiCameraOutline,
          onPress: take,
        },
        {
          title: t('messages.attach.pick'),
          icon: mdiImageOutline,
          onPress: pick,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  atEdge: {marginLeft: -space.sm, marginRight: -space.xs},
});
