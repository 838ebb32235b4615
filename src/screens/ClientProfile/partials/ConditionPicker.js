import {mdiPencilOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {searchConditions} from '../../../../domain/clients/conditions.js';
import {conditionSchema} from '../../../../domain/clients/schema.js';
import {space} from '../../../assets/styles/index.js';
import {
  Button,
  Divider,
  EmptyState,
  ListRow,
  SearchField,
  Sheet,
  Text,
  TextField,
} from '../../../components/index.js';
import {useForm} from '../../../hooks/index.js';

function BuiltIn({search, onSearch, onPick}) {
  const {t} = useTranslation();
  return (
    <>
      <SearchField
        autoFocus
        label={t('clients.conditions.search')}
        onSearch={onSearch}
        style={styles.search}
      />
      <FlatList
        data={searchConditions(search)}
        keyExtractor={({code}) => code}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        ItemSeparatorComponent={Separator}
        renderItem={({item}) => (
          <ListRow
            title={item.title}
            value={item.code}
            chevron={false}
            onPress={() => onPick(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            compact
            title={t('clients.conditions.noMatch')}
            message={t('clients.conditions.noMatchHint')}
          />
        }
        ListFooterComponent={
          <Text variant="caption" tone="muted" style={styles.credit}>
            {t('clients.conditions.credit')}
          </Text>
        }
      />
    </>
  );
}

const Separator = () => <Divider />;

function OwnFields({form}) {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        form={form}
        name="title"
        autoFocus
        label={t('clients.conditions.ownTitle')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('code')}
      />
      <TextField
        form={form}
        name="code"
        label={t('clients.conditions.ownCode')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </>
  );
}

export default function ConditionPicker({onPick, onClose}) {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const [isOwn, setIsOwn] = useState(false);
  const form = useForm({schema: conditionSchema, onSubmit: onPick});

  function typeOwn() {
    form.reset({title: search, code: ''});
    setIsOwn(true);
  }

  return (
    <Sheet
      title={t('clients.conditions.add')}
      scroll={isOwn}
      unsaved={form.isDirty}
      onClose={onClose}
      footer={
        isOwn ? (
          <Button title={t('common.add')} onPress={form.submit} />
        ) : (
          <Button
            variant="outline"
            icon={mdiPencilOutline}
            title={t('clients.conditions.own')}
            onPress={typeOwn}
          />
        )
      }
    >
      {isOwn ? (
        <OwnFields form={form} />
      ) : (
        <BuiltIn search={search} onSearch={setSearch} onPick={onPick} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: space.lg, marginBottom: space.sm},
  credit: {padding: space.lg, textAlign: 'center'},
});
