import {mdiTrashCanOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../../assets/styles/index.js';
import {
  Card,
  IconButton,
  ListRow,
  Notice,
  Sheet,
  Text,
} from '../../../components/index.js';
import {useConfirm, useFormat, useOutbox} from '../../../hooks/index.js';

function ItemRow({item: {kind, payload, createdAt}, onDelete}) {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const title = t(`clients.unsendable.kinds.${kind}`, {
    name: payload.workoutName,
  });
  const text = kind === 'message' ? payload.text : payload.comment;

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('logs.refused.removeTitle'),
      message: t('logs.refused.removeMessage'),
      confirmTitle: t('common.remove'),
      danger: true,
    });
    if (isConfirmed) await onDelete();
  }

  return (
    <ListRow
      title={title}
      subtitle={format.dayTime(createdAt)}
      control={
        <IconButton
          icon={mdiTrashCanOutline}
          tone="muted"
          label={t('clients.unsendable.remove', {title})}
          onPress={confirmDeletion}
        />
      }
    >
      {Boolean(text) && <Text selectable>{text}</Text>}
    </ListRow>
  );
}

function ItemsNotice({items, onDelete}) {
  const {t} = useTranslation();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const title = t('clients.unsendable.title', {count: items.length});

  return (
    <>
      <Notice
        role="alert"
        tone="bad"
        title={title}
        action={{
          title: t('clients.unsendable.review'),
          onPress: () => setSheetOpen(true),
        }}
        style={styles.notice}
      />
      <Sheet
        visible={isSheetOpen}
        title={title}
        onClose={() => setSheetOpen(false)}
      >
        <Text tone="muted">{t('clients.unsendable.reason')}</Text>
        <Card list>
          {items.map((item) => (
            <ItemRow
              key={item.id}
              item={item}
              onDelete={() => onDelete(item.id)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}

/** Refused outbox items whose client is not in `clients`, so no record can show them. */
export default function UnsendableItems({clients}) {
  const {items, discard} = useOutbox('message', 'log', 'correction');
  const hasRecord = ({payload}) =>
    clients.some(
      ({id, threadId}) =>
        id === payload.clientId || threadId === payload.threadId,
    );
  const unsendableItems = items.filter(
    (item) => item.status === 'refused' && !hasRecord(item),
  );

  if (unsendableItems.length === 0) return null;
  return <ItemsNotice items={unsendableItems} onDelete={discard} />;
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: space.lg, marginTop: space.md},
});
