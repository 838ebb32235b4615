import {shallowEqual, useSelector} from 'react-redux';
import {selectOutbox} from '../store/outbox/slice.js';
import {useServices} from './useServices.js';

/** The user's unsent items of these kinds, oldest first, and what acts on them. */
export function useOutbox(...kinds) {
  const {add, retry, discard} = useServices().outbox;
  const items = useSelector(
    (state) => selectOutbox(state).filter(({kind}) => kinds.includes(kind)),
    shallowEqual,
  );
  return {items, add, retry, discard};
}
