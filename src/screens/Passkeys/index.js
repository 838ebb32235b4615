import {
  mdiDeleteOutline,
  mdiFingerprint,
  mdiKeyOutline,
  mdiPlus,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  Notice,
  QueryState,
  Screen,
} from '../../components/index.js';
import {useProof} from '../../components/ProofSheet/index.js';
import {useConfirm, useDevice, useFormat, useToast} from '../../hooks/index.js';
import {
  addPasskey,
  useListPasskeysQuery,
  useRemovePasskeyMutation,
} from '../../store/accounts/api.js';

function PasskeyRow({passkey: {id, deviceName, createdAt, lastUsedAt}}) {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const [removePasskey] = useRemovePasskeyMutation();
  const name = deviceName || t('accounts.unnamedDevice');
  const history = [
    t('accounts.passkeys.addedOn', {date: format.date(createdAt, 'short')}),
    lastUsedAt &&
      t('accounts.passkeys.usedOn', {date: format.date(lastUsedAt, 'short')}),
  ];

  async function remove() {
    const agreed = await confirm({
      title: t('accounts.passkeys.removeQuestion'),
      message: t('accounts.passkeys.removeEffect', {name}),
      confirmTitle: t('common.remove'),
      danger: true,
    });
    if (agreed) await removePasskey(id).unwrap();
  }

  return (
    <ListRow
      left={<IconTile icon={mdiKeyOutline} size={40} />}
      title={name}
      subtitle={history.filter(Boolean).join(' · ')}
      control={
        <IconButton
          icon={mdiDeleteOutline}
          tone="muted"
          label={t('accounts.passkeys.remove', {name})}
          onPress={remove}
        />
      }
    />
  );
}

export default function Passkeys() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const {supported} = useDevice().passkeys;
  const passkeys = useListPasskeysQuery();
  const [withProof, proofSheet] = useProof();

  async function add() {
    if (await dispatch(addPasskey())) toast(t('accounts.passkeys.added'));
  }

  return (
    <Screen
      title={t('accounts.passkeys.title')}
      width="narrow"
      onRefresh={passkeys.refetch}
      footer={
        supported && (
          <Button
            icon={mdiPlus}
            title={t('accounts.passkeys.add')}
            onPress={() => withProof(add)}
          />
        )
      }
    >
      {!supported && <Notice message={t('accounts.passkeys.unsupported')} />}
      <QueryState query={passkeys}>
        {({items}) =>
          items.length === 0 ? (
            <EmptyState
              icon={mdiFingerprint}
              title={t('accounts.passkeys.none')}
              message={t('accounts.offers.passkey.message')}
            />
          ) : (
            <Card list footer={t('accounts.passkeys.codesStillWork')}>
              {items.map((passkey) => (
                <PasskeyRow key={passkey.id} passkey={passkey} />
              ))}
            </Card>
          )
        }
      </QueryState>
      {proofSheet}
    </Screen>
  );
}
