import {keepTokenRegistered} from '../../services/pushGateway.js';

export default {start: keepTokenRegistered};
