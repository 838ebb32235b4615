import {useSelector} from 'react-redux';
import {selectOnline} from '../store/connection/slice.js';

export const useOnline = () => useSelector(selectOnline);
