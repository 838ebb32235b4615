import {
  mdiCalendarEditOutline,
  mdiContentSavePlusOutline,
  mdiRedo,
  mdiRestore,
  mdiUndo,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {IconButton, Menu, Row, Tag} from '../../../components/index.js';
import {useWide} from '../../../hooks/index.js';
import {changesFrom} from '../../../hooks/programmeWork/remembered.js';
import {useEditor} from './context.js';
import {ROOMY} from './wide/layout.js';

function Unpublished({work: {publishedPlan, plan, thisWeek, isUnsaved}}) {
  const {t} = useTranslation();
  const count = publishedPlan
    ? changesFrom(publishedPlan, plan, thisWeek).length
    : 0;
  if (count === 0 && !isUnsaved) return null;
  return (
    <View>
      <Tag
        tone="warning"
        title={t(`programmes.editor.${count ? 'unpublished' : 'unsaved'}`, {
          count,
        })}
      />
    </View>
  );
}

export default function HeaderActions({
  work,
  history,
  onSaveAsTemplate,
  children,
}) {
  const {t} = useTranslation();
  const wide = useWide();
  const {width} = useWindowDimensions();
  const {editPlan, openSheet} = useEditor();
  const redo = {
    icon: mdiRedo,
    disabled: !history.canRedo,
    onPress: history.redo,
  };

  return (
    <>
      {width >= ROOMY && <Unpublished work={work} />}
      <Row gap={null}>
        <IconButton
          icon={mdiUndo}
          label={t('common.undo')}
          disabled={!history.canUndo}
          onPress={history.undo}
        />
        {wide && <IconButton label={t('programmes.editor.redo')} {...redo} />}
      </Row>
      {children}
      <Menu
        label={t('programmes.editor.options')}
        items={[
          !wide && {title: t('programmes.editor.redo'), ...redo},
          {
            title: t('programmes.details.edit'),
            icon: mdiCalendarEditOutline,
            onPress: () => openSheet('details'),
          },
          {
            title: t('programmes.editor.saveAsTemplate'),
            icon: mdiContentSavePlusOutline,
            onPress: onSaveAsTemplate,
          },
          work.isUnsaved && {
            title: t('programmes.editor.discard'),
            icon: mdiRestore,
            danger: true,
            onPress: () => editPlan(() => work.savedPlan),
          },
        ]}
      />
    </>
  );
}
