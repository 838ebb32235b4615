import {
  mdiAccountArrowLeftOutline,
  mdiCalendarArrowRight,
  mdiCalendarPlusOutline,
  mdiClipboardTextOutline,
  mdiPlus,
  mdiRepeat,
} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getFirstName} from '../../../../../domain/names.js';
import {
  Button,
  Card,
  EmptyState,
  Menu,
  Sheet,
} from '../../../../components/index.js';
import TemplateList from '../../../../components/TemplateList/index.js';
import CopySheet from './CopySheet.js';

export default function WaysToStart({client, published, isFirst, onStart}) {
  const {t} = useTranslation();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  function start(source) {
    close();
    onStart(source);
  }

  const fromTemplate = {
    title: t('history.card.fromTemplate'),
    icon: mdiClipboardTextOutline,
    onPress: () => setSheet('template'),
  };
  const fromClient = {
    title: t('history.card.fromClient'),
    icon: mdiAccountArrowLeftOutline,
    onPress: () => setSheet('client'),
  };
  const fromScratch = {
    title: t('history.card.fromScratch'),
    icon: mdiPlus,
    onPress: () => start(),
  };
  const fromLastWeek = published && {
    title: t('history.card.fromLastWeek'),
    icon: mdiCalendarArrowRight,
    onPress: () => start({continuationOf: published.id}),
  };
  const fromThis = published && {
    title: t('history.card.fromThis'),
    icon: mdiRepeat,
    onPress: () => start({copyOf: published.id, keepPersonal: true}),
  };

  return (
    <>
      {isFirst ? (
        <Card>
          <EmptyState
            compact
            icon={mdiCalendarPlusOutline}
            title={t('history.card.none')}
            message={t('history.card.noneMessage', {
              name: getFirstName(client.name),
            })}
          />
          <Button {...fromScratch} title={t('history.card.build')} />
          <Button {...fromTemplate} variant="outline" />
          <Button {...fromClient} variant="clear" small />
        </Card>
      ) : (
        <Menu
          label={t('history.card.another')}
          items={[
            fromLastWeek,
            fromThis,
            fromTemplate,
            fromClient,
            fromScratch,
          ].filter(Boolean)}
          trigger={(open) => (
            <Button
              small
              variant="clear"
              icon={mdiPlus}
              title={t(
                published ? 'history.card.nextPhase' : 'history.card.another',
              )}
              onPress={open}
            />
          )}
        />
      )}
      <Sheet
        visible={sheet === 'template'}
        title={fromTemplate.title}
        onClose={close}
      >
        {/* A template holds loads, sides and notes only if its author asked for that. */}
        <TemplateList
          onChoose={(templateId) => start({templateId, keepPersonal: true})}
        />
      </Sheet>
      {sheet === 'client' && (
        <CopySheet exceptId={client.id} onChoose={start} onClose={close} />
      )}
    </>
  );
}
