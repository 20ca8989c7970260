import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { http } from 'msw';
import { useState } from 'react';
import { currentDeployment, refreshDeployment } from '../services/deployment';
import { lock, useAccount } from '../services/session';
import { apiUrl, json, renderApp, renderScreen, server, signInAs, testAccount } from '../testing';
import { Sheet, Text, TextField } from '../ui';

function Draft() {
  const [text, setText] = useState('');
  return (
    <>
      <TextField label="Note" value={text} onChangeText={setText} />
      <Sheet visible title={useAccount()?.name ?? 'Guest'} onClose={() => {}} />
    </>
  );
}

test('the lock hides a screen and its dialogs, and gives it back only to the same account', async () => {
  await renderScreen('ReportClaim', Draft, { signedIn: true });
  const note = () => screen.getByLabelText('Note', { includeHiddenElements: true });
  fireEvent.changeText(note(), 'half typed');

  await act(async () => lock());
  expect(screen.getByText('Screen: SignIn')).toBeOnTheScreen();
  expect(note()).not.toBeVisible();
  expect(screen.queryByText(testAccount.name, { includeHiddenElements: true })).toBeNull();

  await act(() => signInAs());
  expect(note()).toHaveDisplayValue('half typed');
  await act(() => signInAs({ ...testAccount, id: 'account-2' }));
  expect(note()).toHaveDisplayValue('');
});

test('a call that was on its way while locked is made again at sign-in', async () => {
  const answers = [new Promise(() => {}), Promise.resolve('Fresh')];
  function Waiting() {
    const { data } = useQuery({ queryKey: ['waiting'], queryFn: () => answers.shift() });
    return <Text>{String(data)}</Text>;
  }
  await renderScreen('Policy', Waiting, { signedIn: true });
  await act(async () => lock());
  await act(() => signInAs());

  expect(await screen.findByText('Fresh')).toBeOnTheScreen();
});

test('a screen that throws keeps its header, and can be tried again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = { present: true };
  function Faulty() {
    if (fault.present) throw new Error('bug');
    return <Text>Mended</Text>;
  }
  await renderScreen('Roadside', Faulty);
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();

  fault.present = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
  logged.mockRestore();
});

test.each([
  ['1.0.0', '/sign-in', 'Forgot your password?'],
  ['0.10.0', '/sign-in', 'Forgot your password?'],
  ['1.0.10', '/sign-in', 'Update the app'],
  ['2.0.0', '/dashboard', 'Update the app'],
  ['2.0.0', '/saved-cards', 'Saved ID Cards'],
  ['1.0.0', '/nowhere', 'There is nothing at this address.'],
])(
  'with a minimum version of %s, a link to %s shows "%s"',
  async (minimumAppVersion, path, words) => {
    server.use(
      http.get(apiUrl('/deployment'), () => json({ ...currentDeployment(), minimumAppVersion })),
    );
    await refreshDeployment();
    jest.mocked(getLinkingURL).mockReturnValue(`insurance:/${path}`);
    await renderApp();

    expect(await screen.findByText(words)).toBeOnTheScreen();
    expect(screen.queryAllByText('Update the app')).toHaveLength(
      words === 'Update the app' ? 1 : 0,
    );
  },
);
