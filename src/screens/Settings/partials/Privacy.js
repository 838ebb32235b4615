import {mdiDeleteOutline, mdiEyeOutline, mdiTrayArrowDown} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Card, Section} from '../../../components/index.js';
import {useBusyPress} from '../../../hooks/index.js';
import {useDownloadMyData} from '../../../hooks/useDownloadMyData.js';
import SettingRow from './SettingRow.js';

export default function Privacy() {
  const {t} = useTranslation();
  const [download, busy] = useBusyPress(useDownloadMyData());
  return (
    <Section title={t('privacy.title')}>
      <Card list>
        <SettingRow
          icon={mdiEyeOutline}
          title={t('privacy.whoSees.title')}
          subtitle={t('privacy.whoSees.about')}
          opens="WhoSeesWhat"
        />
        <SettingRow
          icon={mdiTrayArrowDown}
          title={t('privacy.download.title')}
          subtitle={t(`privacy.download.${busy ? 'preparing' : 'about'}`)}
          chevron={false}
          aria-busy={busy}
          onPress={download}
        />
        <SettingRow
          icon={mdiDeleteOutline}
          tone="bad"
          title={t('privacy.deletion.title')}
          subtitle={t('privacy.deletion.about')}
          opens="DataDeletion"
        />
      </Card>
    </Section>
  );
}
