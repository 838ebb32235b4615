import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/index.js';
import {useDevice, useServices} from '../../hooks/index.js';
import ChooseFile from './partials/ChooseFile.js';
import Preview from './partials/Preview.js';

export default function ImportClients({navigation}) {
  const {t} = useTranslation();
  const {files} = useDevice();
  const {http} = useServices();
  const [{preview, failure}, setOutcome] = useState({});

  async function choose() {
    const file = await files.pickDocument(['csv', 'xlsx']);
    if (!file) return;
    try {
      const {rows} = await files.upload('/imports/preview', file, {
        headers: http.headers,
      });
      setOutcome({preview: {fileName: file.name, rows}});
    } catch (error) {
      setOutcome({failure: error});
    } finally {
      await files.release(file);
    }
  }

  return preview ? (
    <Preview {...preview} onChoose={choose} onDone={navigation.goBack} />
  ) : (
    <ChooseFile onChoose={choose}>
      {failure && (
        <Notice
          role="alert"
          tone="bad"
          title={t('imports.unreadable')}
          message={failure.message}
        />
      )}
    </ChooseFile>
  );
}
