import { attendanceApi } from '@hoopbell/domain';
import { act, screen } from '@testing-library/react-native';
import { control, sees, stage, tap } from './app';

test('with push permission refused, the badge in the app still works', async () => {
  const { launch, as, parent, coach, child, session } = await stage();
  const admin = await as(coach);
  await launch(parent, {
    push: { requestPermission: async () => false, onMessage: () => () => {} },
  });
  await tap('Notices');
  await sees(/^Alerts are off/);
  await tap('Back');

  const changes = [
    { childId: child.id, status: { from: null, to: 'present' } },
  ];
  await act(() => admin(attendanceApi.saveRoster, { id: session.id, changes }));
  await tap('Notices, 1 unread');
  await sees('Minjun: present');
  await tap('Back');
  expect(await control('button', 'Notices')).not.toHaveTextContent('1');
});

test('an open sheet does not cover the screen that an alert opens', async () => {
  const { launch, parent } = await stage();
  let deliver;
  await launch(parent, {
    push: {
      onMessage(_, listener) {
        deliver = listener;
        return () => {};
      },
    },
  });
  await tap('My page', 'tab');
  await tap('Sign out');
  await control('button', 'Not now');
  await act(async () =>
    deliver({ noticeId: 1, link: { to: 'makeups' } }, true),
  );
  expect(
    screen.queryByText('Not now', { includeHiddenElements: true }),
  ).toBeNull();
});
