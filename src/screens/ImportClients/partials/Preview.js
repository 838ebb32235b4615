import {
  mdiAccountCheckOutline,
  mdiAccountPlusOutline,
  mdiAlertCircleOutline,
  mdiArchiveOutline,
  mdiContentDuplicate,
} from '@mdi/js';
import groupBy from 'lodash/groupBy.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  IconTile,
  List,
  ListRow,
  Screen,
  SwitchRow,
  Text,
} from '../../../components/index.js';
import {useToast} from '../../../hooks/index.js';
import {useImportClientsMutation} from '../../../store/imports/api.js';

// In the order shown: what needs mending comes first.
const LOOKS = {
  problem: {icon: mdiAlertCircleOutline, tone: 'bad'},
  new: {icon: mdiAccountPlusOutline, tone: 'good'},
  known: {icon: mdiAccountCheckOutline, tone: 'neutral'},
  archived: {icon: mdiArchiveOutline, tone: 'neutral'},
  repeated: {icon: mdiContentDuplicate, tone: 'neutral'},
};

function PreviewRow({sheet, row, name, email, phone, goals, result, problem}) {
  const {t} = useTranslation();
  return (
    <ListRow
      left={<IconTile round size={36} {...LOOKS[result]} />}
      title={name || t('imports.noName')}
      subtitle={[email, phone, goals].filter(Boolean).join('\n')}
      value={t(sheet ? 'imports.sheetRow' : 'imports.row', {sheet, row})}
    >
      {problem && (
        <Text variant="small" tone="bad">
          {problem}
        </Text>
      )}
    </ListRow>
  );
}

export default function Preview({fileName, rows, onChoose, onDone}) {
  const {t} = useTranslation();
  const toast = useToast();
  const [importClients] = useImportClientsMutation();
  const [sendEmails, setSendEmails] = useState(false);
  const byResult = groupBy(rows, 'result');
  const people = byResult.new ?? [];
  const sections = Object.keys(LOOKS)
    .filter((result) => byResult[result])
    .map((result) => ({
      key: result,
      title: t(`imports.results.${result}`, {count: byResult[result].length}),
      data: byResult[result],
    }));

  async function add() {
    const {added} = await importClients({people, sendEmails}).unwrap();
    toast(t('imports.added', {count: added}));
    onDone();
  }

  const file = (
    <Card
      title={fileName}
      subtitle={t('imports.rows', {count: rows.length})}
      right={
        <Button
          small
          variant="outline"
          title={t('imports.chooseAnother')}
          onPress={onChoose}
        />
      }
    >
      {people.length > 0 && (
        <SwitchRow
          label={t('imports.sendEmails')}
          hint={t('imports.sendEmailsHint')}
          value={sendEmails}
          onChange={setSendEmails}
        />
      )}
    </Card>
  );

  return (
    <Screen
      title={t('imports.title')}
      nav="close"
      width="narrow"
      scroll={false}
      footer={
        <Button
          title={t('imports.add', {count: people.length})}
          disabled={people.length === 0}
          onPress={add}
        />
      }
    >
      <List
        sections={sections}
        keyExtractor={({sheet, row}) => `${sheet} ${row}`}
        ListHeaderComponent={file}
        renderItem={({item}) => <PreviewRow {...item} />}
      />
    </Screen>
  );
}
