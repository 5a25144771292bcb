import { createContext, type ReactNode, useContext } from 'react';

/** Whose diary a screen belongs to. Given only where there are several, so that nothing is logged for the wrong one. */
export const OwnerContext = createContext<{ name: string; switcher?: ReactNode } | undefined>(undefined);

export const useOwner = () => useContext(OwnerContext);
