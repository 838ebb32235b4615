import {useNavigation} from '@react-navigation/native';
import {useListProgrammesQuery} from '../../../../store/programmes/api.js';
import {Column, QueryState, Skeleton} from '../../../../components/index.js';
import Drafts from './Drafts.js';
import Published from './Published.js';
import WaysToStart from './WaysToStart.js';

/** A client's published programme, their drafts, and the ways to start another. */
export default function ProgrammeCard({client}) {
  const navigation = useNavigation();
  const edit = (programmeId, source) =>
    navigation.navigate('ProgrammeEditor', {
      clientId: client.id,
      programmeId,
      ...source,
    });
  const onEdit = client.status === 'archived' ? null : edit;

  return (
    <QueryState
      compact
      query={useListProgrammesQuery(client.id)}
      skeleton={<Skeleton height={216} />}
    >
      {(programmes) => {
        const published = programmes.find(({status}) => status === 'published');
        const drafts = programmes.filter(
          (programme) =>
            programme !== published &&
            (programme.status === 'draft' || programme.scheduled),
        );
        if (!published && !onEdit) return null;
        return (
          <Column>
            {published && (
              <Published client={client} latest={published} onEdit={onEdit} />
            )}
            {onEdit && (
              <Drafts client={client} drafts={drafts} onEdit={onEdit} />
            )}
            {onEdit && (
              <WaysToStart
                client={client}
                published={published}
                isFirst={programmes.length === 0}
                onStart={(source) => edit('new', source)}
              />
            )}
          </Column>
        );
      }}
    </QueryState>
  );
}
