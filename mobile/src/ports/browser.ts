import type { SignedIn, Stay } from '@hoopbell/domain';
import type { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type {
  NavigationContainer,
  ParamListBase,
} from '@react-navigation/native';
import type { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { UnknownAction } from '@reduxjs/toolkit';
import type { ComponentProps } from 'react';
import type { TabRoutes } from '../navigation/routes';

/** Begins the key of a route that a link opened, whose params may therefore be incomplete. */
export const LINKED = 'linked:';

/** One stack of screens. It is replaced whenever its owner changes. */
export interface StackView {
  owner: string;
  /** The first is where it opens. */
  screens: string[];
  tabs: string[];
  signedIn: boolean;
  /** The last sign-in ended without her asking. */
  expired: boolean;
}

export type Addresses = (
  view: StackView,
) => Partial<
  ComponentProps<typeof NavigationContainer<ReactNavigation.RootParamList>>
>;

export type StackNavigator = ReturnType<
  typeof createNativeStackNavigator<ParamListBase>
>;

export type TabNavigator = ReturnType<
  typeof createBottomTabNavigator<TabRoutes>
>;

export type TabNews =
  | { type: 'signedIn'; answer: SignedIn }
  | { type: 'signedOut'; expired: boolean }
  | { type: 'stored'; action: UnknownAction };

/** The app's other tabs, which share its sign-in and its storage. */
export interface OtherTabs {
  tell(news: TabNews): void;
  listen(listener: (news: TabNews) => void): () => void;
}

/** How long the next sign-in is to last. */
export interface StayChoice {
  get(): Stay;
  set(stay: Stay): void;
}

/** What a browser has and a phone has not. */
export interface Browser {
  addresses: Addresses;
  /** These take the place of the phone's navigators. */
  Stack: StackNavigator;
  Tab: TabNavigator;
  otherTabs: OtherTabs;
  stay: StayChoice;
  /** Has the browser ask before it closes or reloads the page, until stopped. */
  holdPage(): () => void;
  reload(): void;
}
