import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getFirstName} from '../../../../domain/names.js';
import {Button, ButtonRow, Sheet, Text} from '../../../components/index.js';

/** Unsaved work can stay on the device, so leaving has three answers. */
export default function LeaveQuestion({work}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(work.isUnsaved && focused, ({data}) =>
    setLeaving(data.action),
  );
  if (!leaving) return null;

  const stay = () => setLeaving(null);
  function leave() {
    stay();
    navigation.dispatch(leaving);
  }
  function discard() {
    work.discard();
    leave();
  }

  return (
    <Sheet title={t('programmes.leave.title')} onClose={stay}>
      <Text tone="muted">
        {t('programmes.leave.message', {name: getFirstName(work.client.name)})}
      </Text>
      <Button title={t('common.leave.cancel')} onPress={stay} />
      <ButtonRow>
        <Button
          variant="outline"
          danger
          title={t('common.leave.confirm')}
          onPress={discard}
        />
        <Button
          variant="outline"
          title={t('programmes.leave.keep')}
          onPress={leave}
        />
      </ButtonRow>
    </Sheet>
  );
}
