import {useContext} from 'react';
import {DeviceContext} from '../services/device.js';

export const useDevice = () => useContext(DeviceContext);
