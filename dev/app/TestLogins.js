import {mdiChevronDown, mdiFlaskOutline} from '@mdi/js';
import {useDispatch} from 'react-redux';
import {
  Avatar,
  Button,
  Card,
  ListRow,
  Menu,
  Section,
  Tag,
} from '../../src/components/index.js';
import {useDevice, useToast} from '../../src/hooks/index.js';
import {api} from '../../src/store/api.js';
import {signIn} from '../../src/store/session/thunks.js';
import {CLIENTS, PROS} from '../demo/cast.js';
import {devCall} from './devCall.js';

const FEATURED = [PROS.maya.email, CLIENTS.sam.email];
const ROLES = {pro: 'Professional', client: 'Client'};

const {useTestLoginsQuery} = api.injectEndpoints({
  endpoints: (build) => ({
    testLogins: build.query({query: () => '/dev/logins'}),
  }),
});

/** One-tap sign-in to any account, shown on Welcome by the dev entries. */
export default function TestLogins() {
  const device = useDevice();
  const dispatch = useDispatch();
  const toast = useToast();
  const {data} = useTestLoginsQuery();
  if (!data) return null;

  const signInAs = ({email}) =>
    devCall(device, 'login', {
      email,
      session: device.credentials.kind,
      deviceName: device.name,
    })
      .then((answer) => dispatch(signIn(answer)))
      .catch(toast.error);

  return (
    <Section title="Test logins">
      <Card list>
        {data.items
          .filter(({email}) => FEATURED.includes(email))
          .map((account) => (
            <ListRow
              key={account.id}
              left={<Avatar name={account.name} />}
              title={account.name}
              subtitle={ROLES[account.role]}
              right={<Tag title="Demo" tone="warning" icon={mdiFlaskOutline} />}
              onPress={() => signInAs(account)}
            />
          ))}
      </Card>
      <Menu
        label="Other test logins"
        items={data.items.map((account) => ({
          title: `${account.name} · ${account.email}`,
          onPress: () => signInAs(account),
        }))}
        trigger={(open) => (
          <Button
            small
            variant="clear"
            title="Other test logins"
            iconRight={mdiChevronDown}
            onPress={open}
          />
        )}
      />
    </Section>
  );
}
