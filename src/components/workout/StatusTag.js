import {useTranslation} from 'react-i18next';
import {Tag} from '../index.js';
import {STATUS_LOOKS} from './status.js';

export default function StatusTag({status}) {
  const {t} = useTranslation();
  const {tone, icon} = STATUS_LOOKS[status];
  return <Tag title={t(`logs.status.${status}`)} tone={tone} icon={icon} />;
}
