import { createContext } from 'react';

/** Whether this is a pushed screen's first frame, which answers the tap with the title alone. */
export const Opening = createContext(false);

/** Whether this screen has been drawn ahead by `usePreparedScreen`, and is still to be opened. */
export const Prepared = createContext(false);
