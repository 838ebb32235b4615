import {mdiClipboardPlusOutline, mdiDownload} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../hooks/index.js';
import {Menu} from '../index.js';
import SaveTemplateSheet from '../SaveTemplateSheet/index.js';

/** Actions on one saved version. They are disabled while `programme` is undefined. */
export default function VersionMenu({programme}) {
  const {t} = useTranslation();
  const {files} = useDevice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const downloadHandout = () =>
    files.download(
      `/programmes/${programme.id}/handout?version=${programme.version}`,
      'programme.pdf',
    );

  return (
    <>
      <Menu
        label={t('history.card.options')}
        items={[
          {
            title: t('history.card.handout'),
            icon: mdiDownload,
            disabled: !programme,
            onPress: downloadHandout,
          },
          {
            title: t('templates.save.title'),
            icon: mdiClipboardPlusOutline,
            disabled: !programme,
            onPress: () => setIsSheetOpen(true),
          },
        ]}
      />
      {isSheetOpen && programme && (
        <SaveTemplateSheet
          programme={programme}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
