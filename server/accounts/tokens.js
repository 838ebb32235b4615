import {hash, randomBytes} from 'node:crypto';

export const createToken = () => randomBytes(32).toString('base64url');

/** The form in which a random token is stored and looked up. */
export const hashToken = (token) => hash('sha256', token, 'buffer');
