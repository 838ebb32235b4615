import {mdiStop, mdiVolumeHigh} from '@mdi/js';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/index.js';
import {useDevice, useToast} from '../../../hooks/index.js';

export default function ReadAloud({text}) {
  const {t} = useTranslation();
  const toast = useToast();
  const {speech} = useDevice();
  const [reading, setReading] = useState(false);

  useEffect(
    () => () => {
      speech.stop();
    },
    [speech],
  );

  // Nothing is returned: a button that awaited the reading couldn't stop it.
  function toggle() {
    setReading(!reading);
    if (reading) speech.stop();
    else {
      speech
        .speak(text)
        .catch(() => toast.error({message: t('today.player.cannotRead')}))
        .finally(() => setReading(false));
    }
  }

  return (
    <IconButton
      variant="tint"
      icon={reading ? mdiStop : mdiVolumeHigh}
      label={t(reading ? 'today.player.stopReading' : 'today.player.readAloud')}
      onPress={toggle}
    />
  );
}
