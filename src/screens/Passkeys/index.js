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
import {useCredentialChangeToast} from '../../hooks/useCredentialChangeToast.js';
import {
  addPasskey,
  useListPasskeysQuery,
  useRemovePasskeyMutation,
} from '../../store/accounts/api.js';

function PasskeyRow({
  passkey: {id, deviceName, createdAt, lastUsedAt},
  onRemove,
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const name = deviceName || t('accounts.unnamedDevice');
  const history = [
    t('accounts.passkeys.addedOn', {date: format.date(createdAt, 'short')}),
    lastUsedAt &&
      t('accounts.passkeys.usedOn', {date: format.date(lastUsedAt, 'short')}),
  ];

  async function confirmRemoval() {
    const agreed = await confirm({
      title: t('accounts.passkeys.removeQuestion'),
      message: t('accounts.passkeys.removeEffect', {name}),
      confirmTitle: t('common.remove'),
      danger: true,
    });
    if (agreed) await onRemove(id);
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
          onPress={confirmRemoval}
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
  const [removePasskey] = useRemovePasskeyMutation();
  const [withProof, proofSheet] = useProof();
  const showChangeToast = useCredentialChangeToast();

  const handleRemove = (id) =>
    withProof(async () => {
      await removePasskey(id).unwrap();
      showChangeToast(t('accounts.passkeys.removed'));
    });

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
                <PasskeyRow
                  key={passkey.id}
                  passkey={passkey}
                  onRemove={handleRemove}
                />
              ))}
            </Card>
          )
        }
      </QueryState>
      {proofSheet}
    </Screen>
  );
}
