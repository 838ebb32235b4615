import {mdiBandage} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Button} from '../index.js';

export default function SoreButton({onPress}) {
  const {t} = useTranslation();
  return (
    <Button
      variant="outline"
      icon={mdiBandage}
      title={t('today.sore.title')}
      onPress={onPress}
    />
  );
}
