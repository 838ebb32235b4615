import {useTranslation} from 'react-i18next';
import {Card, SwitchRow, TextField} from '../../../components/index.js';

export default function MessageCard({label, hint, on, onSwitch, ...field}) {
  const {t} = useTranslation();
  return (
    <Card>
      <SwitchRow label={label} hint={hint} value={on} onChange={onSwitch} />
      {on && (
        <TextField
          hideLabel
          label={t('programmes.review.message')}
          placeholder={t('programmes.review.messageHint')}
          lines={3}
          {...field}
        />
      )}
    </Card>
  );
}
