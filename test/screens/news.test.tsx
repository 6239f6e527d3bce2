import { HEARTBEAT_MS } from '@hoopbell/domain';
import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { control, fill, sees, stage, tap } from './app';

test('the composer counts near the limit, and keeps a text that is over it', async () => {
  const { launch, parent } = await stage();
  await launch(parent);
  await tap('News', 'tab');
  await fill('Message', '🏀'.repeat(1001));
  await sees('1001 / 1000');
  expect(await control('button', 'Send')).toBeDisabled();

  await fill('Message', '🏀'.repeat(1000));
  await tap('Send');
  await control('button', /^🏀/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test("a second branch's news is counted on the tab, after a drop too, and is one switch away", async () => {
  const { academy, launch, connect, parent, coach, branch, elsewhere } =
    await stage();
  parent.currentBranchId = elsewhere.id;
  await launch(parent);
  await tap('News', 'tab');
  await sees('Mapo branch');

  act(academy.dropSockets);
  await sees(/reconnecting/);
  const say = await connect(coach);
  await say(
    { type: 'message', branchId: branch.id, body: 'Bring water' },
    'message',
  );
  await control('tab', '1');
  await act(() => say({ type: 'message', body: 'And a towel' }, 'message'));
  await control('tab', '2');

  await tap('Switch room, 2 new');
  await tap('Gangnam branch', 'radio');
  await sees('Bring water');
  expect(await control('tab', 'News')).toHaveTextContent('News');
});

test('a socket that falls silent is replaced, and a message lost in it can be retried', async () => {
  const { academy, launch, parent } = await stage();
  const lines = [];
  await launch(parent, {
    openSocket(listener) {
      const socket = academy.ports.openSocket(listener);
      const line = { dead: false };
      lines.push(line);
      return { ...socket, send: frame => line.dead || socket.send(frame) };
    },
  });
  const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));
  await tap('News', 'tab');
  await fill('Message', 'Anyone there?');
  lines[0].dead = true;
  await pass(2 * HEARTBEAT_MS + 1000);
  expect(lines).toHaveLength(2);

  lines[1].dead = true;
  await tap('Send');
  await sees('Sending…');
  await pass(15_000);
  await sees('Not sent');
  await tap('Retry');
  await control('button', /^Anyone there/);
});

test('a sheet that leads to another stays in one Modal, as iOS needs', async () => {
  const { launch, connect, parent, coach, branch } = await stage();
  const say = await connect(coach);
  await say(
    { type: 'message', branchId: branch.id, body: 'Bring water' },
    'message',
  );
  await launch(parent);
  await tap('News', 'tab');
  await tap(/^Bring water/);
  const modals = () =>
    screen.UNSAFE_getAllByType(Modal).map(modal => modal.instance);
  const [first] = modals();
  await tap('Report this message');
  await screen.findAllByRole('radio');
  expect(modals().map(modal => modal === first)).toEqual([true]);
});
