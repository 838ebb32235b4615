import {createContext, useContext} from 'react';

/**
 * What a part stands on, so that it can dress to suit: `onBrand` (the blue
 * ground), `inHeader`, and `inRow` (a ButtonRow).
 */
export const GroundContext = createContext({});

export const PLAIN_GROUND = {};

export const useGround = () => useContext(GroundContext);
