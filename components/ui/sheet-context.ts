import { createContext } from 'react';

/** True inside a sheet until it has reached its open position. */
export const IsSheetSlidingInContext = createContext(false);
