import {mdiDeleteOutline, mdiHistory, mdiPencilOutline, mdiPlus} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../hooks/index.js';
import {useDeleteMeasureMutation} from '../../store/measures/api.js';
import {Button, Column, Menu, Row} from '../index.js';
import MeasureSheet from './MeasureSheet.js';
import ValueHistorySheet from './ValueHistorySheet.js';
import ValueSheet from './ValueSheet.js';

const SHEETS = {
  record: ValueSheet,
  history: ValueHistorySheet,
  edit: MeasureSheet,
};

export default function MeasureActions({measure, client}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [deleteMeasure] = useDeleteMeasureMutation();
  const [sheetName, setSheetName] = useState(null);
  const OpenSheet = SHEETS[sheetName];
  const {name, values} = measure;

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('measures.deleting.title', {name}),
      message: t('measures.deleting.message', {count: values.length}),
      confirmTitle: t('common.delete'),
      danger: true,
    });
    if (!isConfirmed) return;
    await deleteMeasure({clientId: client.id, measureId: measure.id}).unwrap();
  }

  const menuItems = [
    {
      title: t('measures.form.editTitle'),
      icon: mdiPencilOutline,
      onPress: () => setSheetName('edit'),
    },
    values.length > 0 && {
      title: t('measures.card.history'),
      icon: mdiHistory,
      onPress: () => setSheetName('history'),
    },
    {
      title: t('measures.card.delete'),
      icon: mdiDeleteOutline,
      danger: true,
      onPress: confirmDeletion,
    },
  ];

  return (
    <Row gap="xs">
      <Column grow>
        <Button
          small
          variant="outline"
          icon={mdiPlus}
          title={t('measures.card.record')}
          label={t('measures.card.recordLabel', {name})}
          onPress={() => setSheetName('record')}
        />
      </Column>
      <Menu label={t('measures.card.menu', {name})} items={menuItems} />
      {OpenSheet && (
        <OpenSheet
          measure={measure}
          client={client}
          onClose={() => setSheetName(null)}
        />
      )}
    </Row>
  );
}
