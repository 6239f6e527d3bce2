import type { Roster } from '@hoopbell/domain';
import type { NavigationState } from '@react-navigation/native';
import { type ComponentType, createContext, useContext } from 'react';
import type { ScreenGroup } from '../navigation/routes';
import type { LaptopPorts } from '../ports/laptop';

/** The layout for staff in a wide window. A browser hands it in, so no phone carries it. */
export interface Laptop extends LaptopPorts {
  SideMenu: ComponentType<{ state: NavigationState; onOpened(): void }>;
  /** The screens that the side menu opens, which need no back arrow. */
  sections: string[];
  /** Each takes the place of the phone's screen of that name. */
  screens: ScreenGroup;
  FileDropZone: ComponentType<{ onChoose(): void }>;
  PrintRoster: ComponentType<{ roster: Roster }>;
  PrintShuttle: ComponentType<{ date: string }>;
}

export const LaptopContext = createContext<Laptop | undefined>(undefined);

export const useLaptop = () => useContext(LaptopContext);
