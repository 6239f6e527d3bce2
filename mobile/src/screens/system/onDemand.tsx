import { type ComponentType, useEffect, useState } from 'react';
import { Screen, Skeleton } from '../../components';
import { needing, type Routed } from './NoSuchPageScreen';
import { NotDownloaded } from './NotDownloaded';

/** Work that took longer than a frame is followed by a rest, in which taps are answered. */
const FRAME_MS = 16;
const REST_MS = 300;

const loaders: (() => Promise<void>)[] = [];

type RequiredKeys<T> = {
  [K in keyof T]-?: undefined extends T[K] ? never : K & string;
}[keyof T];

type RequiredParams<P> = P extends { route: { params: infer T extends object } }
  ? RequiredKeys<T>
  : never;

/** Fits no navigator while a required param is left out, and the compiler's message names it. */
type Checked<P, Unlisted> = [Unlisted] extends [never]
  ? ComponentType<P>
  : { unlistedParam: Unlisted };

/**
 * A screen whose code is loaded when it is opened, unless `warmScreens` has got there first.
 * `params` lists those that its route requires, since an address may come without them.
 */
export function onDemand<P extends object, N extends RequiredParams<P> = never>(
  importScreen: () => Promise<ComponentType<P>>,
  ...params: N[]
) {
  let Loaded: ComponentType<P> | undefined;
  async function load() {
    Loaded ??= await importScreen();
  }
  loaders.push(load);

  function OnDemand(props: P & Routed) {
    const [settled, setSettled] = useState(Boolean(Loaded));
    useEffect(() => {
      if (!settled)
        void Promise.allSettled([load()]).then(() => setSettled(true));
    }, [settled]);

    if (Loaded) return <Loaded {...props} />;
    return settled ? (
      <Screen title="HoopBell">
        <NotDownloaded />
      </Screen>
    ) : (
      <Screen title="">
        <Skeleton />
      </Screen>
    );
  }
  return needing(params, OnDemand) as Checked<P, Exclude<RequiredParams<P>, N>>;
}

/** Loads every screen that has been declared so far. */
export const loadScreens = () => Promise.all(loaders.map(load => load()));

const rest = () => new Promise<void>(resolve => setTimeout(resolve, REST_MS));

/** Loads them little by little behind the first screen, so that no tap waits for one. */
export async function warmScreens() {
  await rest();
  for (const load of loaders) {
    const began = Date.now();
    await Promise.allSettled([load()]);
    if (Date.now() - began > FRAME_MS) await rest();
  }
}
