import {createContext, useContext} from 'react';

export const WelcomeExtraContext = createContext(undefined);

/** The component, if any, that the entry point handed in for Welcome to show. */
export const useWelcomeExtra = () => useContext(WelcomeExtraContext);
