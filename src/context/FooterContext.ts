import {createContext} from 'react';

/** The height of the enclosing Screen's pinned footer, or 0 if it has none. */
export const FooterHeightContext = createContext(0);
