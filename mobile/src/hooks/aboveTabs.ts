import { createContext } from 'react';

/** Whether the tab bar stands under this screen. */
export const AboveTabs = createContext(false);
