import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { CodeField, Text, TextField } from '../../mobile/src/components';

const runOn = system => jest.replaceProperty(Platform, 'OS', system);
afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', ['shown ascii-capable', 'hidden ascii-capable']],
  // Android would lose a keyboard type that came together with showing.
  ['android', ['shown default', 'shown visible-password', 'hidden default']],
])('a password keeps an ASCII keyboard on %s', (system, expected) => {
  runOn(system);
  const states = new Set();
  function note(_, phase) {
    if (phase === 'mount') return;
    const { secureTextEntry, keyboardType } =
      screen.getByLabelText('Password').props;
    states.add(`${secureTextEntry ? 'hidden' : 'shown'} ${keyboardType}`);
  }
  render(
    <Profiler id="field" onRender={note}>
      <TextField secret label="Password" />
    </Profiler>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));
  fireEvent.press(screen.getByRole('button', { name: 'Hide password' }));
  expect([...states]).toEqual(expected);
});

function CodeForm({ code, onFilled }) {
  const { control } = useForm({ defaultValues: { code } });
  return (
    <CodeField control={control} name="code" label="Code" onFilled={onFilled} />
  );
}

test.each([
  ['pasted in its message', '', '[HoopBell] 인증번호 482913 (10분 안에 입력)'],
  ['pasted with a space', '', '482 913'],
  ['pasted after two digits', '48', '48482913'],
  ['pasted after a wrong code', '111111', '111111482913'],
  ['autofilled over its first digits', '48', '482913'],
  ['autofilled over a wrong code', '111111', '482913'],
  ['autofilled a second time', '482913', '482913'],
])('a code can be %s', (_, before, text) => {
  runOn('android');
  const onFilled = jest.fn();
  render(<CodeForm code={before} onFilled={onFilled} />);
  const input = screen.getByLabelText('Code');
  fireEvent.changeText(input, text);
  expect(input.props).toMatchObject({
    value: '482913',
    autoComplete: 'sms-otp',
  });
  expect(onFilled).toHaveBeenCalledTimes(1);
  // Each of these turns off or cuts short a paste on Android.
  for (const prop of ['caretHidden', 'contextMenuHidden', 'maxLength'])
    expect(input.props[prop]).toBeUndefined();
});

describe('Korean words', () => {
  const words = '金민준 U10반 출석 👨‍👩‍👧 Open class';
  const drawn = () =>
    screen.toJSON().children.join('').replaceAll('\u2060', '+');

  test('are joined on Android, but not for its screen reader', () => {
    runOn('android');
    render(<Text>{words}</Text>);
    expect(drawn()).toBe('金+민+준 U10+반 출+석 👨‍👩‍👧 Open class');
    expect(screen.getByLabelText(words)).toBeOnTheScreen();
  });

  test.each([
    ['android', true],
    ['ios', false],
  ])(
    'are left as written on %s when selectable is %s',
    (system, selectable) => {
      runOn(system);
      render(<Text selectable={selectable}>{words}</Text>);
      expect(drawn()).toBe(words);
    },
  );
});
