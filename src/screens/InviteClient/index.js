import InviteForm from './partials/InviteForm.js';
import InviteMade from './partials/InviteMade.js';

// The new client is named in the address, so a reload still shows their code.
export default function InviteClient({navigation, route}) {
  const clientId = route.params?.clientId;
  const show = (id) => navigation.setParams({clientId: id});
  const openRecord = (id) => navigation.replace('ClientDetail', {clientId: id});

  return clientId ? (
    <InviteMade
      clientId={clientId}
      onAnother={() => show(undefined)}
      onOpenRecord={openRecord}
    />
  ) : (
    <InviteForm
      onInvited={show}
      onOpenRecord={openRecord}
      onImport={() => navigation.replace('ImportClients')}
    />
  );
}
