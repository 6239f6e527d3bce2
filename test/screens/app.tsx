import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { View } from 'react-native';
import { App } from '../../mobile/src/App';
import { loadScreens } from '../../mobile/src/screens/system/onDemand';
import { fakeAcademy } from '../fake';
import { memoryDisk } from '../support/memoryDisk';
import {
  callerOn,
  fillAcademy,
  signInThrough,
  socketOn,
} from '../support/smallAcademy';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

// Tests play the camera and the card sheet by firing these views' events.
const Scanner = props => <View testID="camera" {...props} />;
const CardCheckout = props => <View testID="card sheet" {...props} />;

export const sees = text => screen.findAllByText(text);
export const control = (role, name) => screen.findByRole(role, { name });
export const standIn = name => screen.findByTestId(name);
export const tap = async (name, role = 'button') =>
  fireEventAsync.press(await control(role, name));
export const fill = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

let academy;
beforeAll(loadScreens);
afterEach(() => expect(academy.faults).toEqual([]));

/** A small fake academy, and a phone on which to run the whole app against it. */
export async function stage() {
  academy = fakeAcademy();
  const { ports } = academy;
  const disk = memoryDisk();
  const signIn = account => signInThrough(callerOn(ports), account);

  return {
    ...(await fillAcademy(academy)),
    disk,
    /** Someone on another phone, by the API or the socket. */
    as: async account => callerOn(ports, (await signIn(account)).accessToken),
    connect: async account =>
      socketOn(ports, (await signIn(account)).accessToken),

    /** Starts the app, signed in if an account is given. `onFrame` is called whenever it has drawn. */
    async launch(account?, { onFrame = () => {}, ...otherPorts } = {}) {
      if (account)
        await disk.tokens.write(JSON.stringify(await signIn(account)));
      render(
        <Profiler id="app" onRender={onFrame}>
          <App
            initialMetrics={METRICS}
            ports={{
              ...ports,
              ...disk,
              Scanner,
              CardCheckout,
              watchNetwork: () => () => {},
              setIconBadge: async () => {},
              keepAwake: () => () => {},
              deviceName: 'iPhone',
              deviceLanguage: 'en',
              ...otherPorts,
            }}
          />
        </Profiler>,
      );
    },
  };
}
