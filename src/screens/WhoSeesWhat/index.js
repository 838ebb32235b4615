import {
  mdiAccountGroupOutline,
  mdiAccountOutline,
  mdiBellOutline,
  mdiCellphoneLock,
  mdiEyeOffOutline,
  mdiNoteTextOutline,
  mdiServerOutline,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/index.js';
import PointList from '../../components/PointList/index.js';
import {useUser} from '../../hooks/index.js';

const PEOPLE = {
  careTeam: mdiAccountGroupOutline,
  client: mdiAccountOutline,
  notes: mdiNoteTextOutline,
  others: mdiEyeOffOutline,
};

const PLACES = {
  notifications: mdiBellOutline,
  device: mdiCellphoneLock,
  server: mdiServerOutline,
};

export default function WhoSeesWhat() {
  const {t} = useTranslation();
  const {role} = useUser();
  return (
    <Screen title={t('privacy.whoSees.title')} width="narrow">
      <PointList icons={PEOPLE} textsAt={`privacy.whoSees.${role}`} />
      <PointList icons={PLACES} textsAt="privacy.whoSees.places" />
    </Screen>
  );
}
