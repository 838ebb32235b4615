import {useDispatch} from 'react-redux';
import {getServices} from '../store/index.js';

/** The signed-in user's `http`, `outbox` and `drafts`, and `catchUp()`. */
export const useServices = () => useDispatch()(getServices);
