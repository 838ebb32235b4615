import upperFirst from 'lodash/upperFirst.js';
import {useTranslation} from 'react-i18next';
import {useWide} from '../../../hooks/index.js';
import {useProgrammeWords} from '../../../hooks/useProgrammeWords.js';

export function useSubtitle({client, saved, startDate, weeks}) {
  const {t} = useTranslation();
  const words = useProgrammeWords();
  const wide = useWide();
  const parts = [
    wide && client.name,
    t('programmes.editor.from', {date: words.date(startDate)}),
    words.weeks(weeks),
    wide &&
      t(`programmes.editor.status.${saved?.status ?? 'new'}`, {
        version: saved?.publishedVersion,
      }),
  ];
  return upperFirst(parts.filter(Boolean).join(' · '));
}
