import {useDispatch} from 'react-redux';
import {Screen} from '../../../components/index.js';
import {api, clientTag} from '../../../store/api.js';

/** A tab's scrolling page. Pulling it down loads all of the record again. */
export default function TabPage({clientId, children}) {
  const dispatch = useDispatch();

  function refresh() {
    dispatch(api.util.invalidateTags([clientTag(clientId)]));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }

  return (
    <Screen header={null} onRefresh={refresh}>
      {children}
    </Screen>
  );
}
