import {useUser} from '../../hooks/index.js';
import {useListThreadsQuery} from '../../store/messages/api.js';
import Caseload from './partials/Caseload.js';
import OwnThread from './partials/OwnThread.js';

export default function Messages() {
  const {role} = useUser();
  const threads = useListThreadsQuery();
  return role === 'pro' ? (
    <Caseload threads={threads} />
  ) : (
    <OwnThread threads={threads} />
  );
}
