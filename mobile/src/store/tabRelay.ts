import {
  isAction,
  type Middleware,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { OtherTabs } from '../ports/browser';
import { accountUpdated, sessionSlice } from './session';

export const relayed = (action: UnknownAction) => ({
  ...action,
  relayed: true,
});

/**
 * Each tab writes its whole state to the storage that all share. So every change to
 * a stored slice is made in every tab, or one would overwrite another's drafts.
 */
export function tabRelay(
  tabs: OtherTabs | undefined,
  unstored: string[],
): Middleware {
  const own = [...unstored, sessionSlice.name, 'persist'];
  return () => next => action => {
    if (
      tabs &&
      isAction(action) &&
      !('relayed' in action) &&
      (accountUpdated.match(action) ||
        !own.some(slice => action.type.startsWith(`${slice}/`)))
    )
      tabs.tell({ type: 'stored', action });
    return next(action);
  };
}
