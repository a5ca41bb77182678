import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMutation } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, Text, TextInput } from 'react-native';

import { apiClient } from '@/api/client';
import { getErrorMessage } from '@/api/errorMessage';
import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';
import { SessionExpiryListener } from '@/listeners/SessionExpiryListener';
import { navigationRef } from '@/navigation/navigationRef';
import { useSessionStore } from '@/store/session.store';

import { buildUser } from '../../dev/mock-api/records/auth';
import { createFakeServices } from '../support/fakes';
import { mockApi } from '../support/mockApi';
import { completeSignIn, getCurrentRoute, signIn, waitForRoute } from '../support/renderApp';
import { renderWithProviders } from '../support/renderWithProviders';

const Stack = createNativeStackNavigator();
const user = buildUser();

function FormScreen() {
  const [message, setMessage] = useState('');
  const requireSignIn = useRequireSignIn();
  const { mutate, isSuccess, error } = useMutation({ mutationFn: () => apiClient.get('/me') });

  return (
    <>
      <TextInput aria-label="Message" value={message} onChangeText={setMessage} />
      <Button title="Send" onPress={() => requireSignIn({ title: 'Sign in to send' }, mutate)} />
      {isSuccess && <Text>Sent</Text>}
      {error && <Text>{getErrorMessage(error)}</Text>}
    </>
  );
}

async function submitForm(sessionStatus: 'none' | 'valid' | 'expired') {
  const services = createFakeServices();
  if (sessionStatus !== 'none') await signIn(services, user);
  if (sessionStatus === 'expired') mockApi.expireSessions();

  renderWithProviders(
    <>
      <Stack.Navigator>
        <Stack.Screen name="Form" component={FormScreen} />
        <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
        <Stack.Screen name="SignIn">{() => null}</Stack.Screen>
      </Stack.Navigator>
      <SessionExpiryListener />
    </>,
    services,
  );
  fireEvent.changeText(screen.getByLabelText('Message'), 'Is parking included?');
  fireEvent.press(screen.getByRole('button'));
  return services;
}

async function dismissSignIn() {
  await waitForRoute('SignIn');
  await act(async () => navigationRef.goBack());
}

describe('useRequireSignIn', () => {
  it('runs the action at once for a signed-in user', async () => {
    await submitForm('valid');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it('opens Sign in with the given title for a guest', async () => {
    await submitForm('none');

    expect(getCurrentRoute()).toMatchObject({ name: 'SignIn', params: { title: 'Sign in to send' } });
  });

  it('runs the action after sign-in', async () => {
    const services = await submitForm('none');

    await completeSignIn(services, user);

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it('drops the action of a dismissed prompt', async () => {
    const services = await submitForm('none');
    await dismissSignIn();

    fireEvent.press(screen.getByRole('button'));
    await completeSignIn(services, user);

    await screen.findByText('Sent');
    expect(mockApi.listRequests('GET /me')).toHaveLength(1);
  });
});

describe('SessionExpiryListener', () => {
  it('replays the request after the same account signs in', async () => {
    const services = await submitForm('expired');

    await completeSignIn(services, user);

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it('keeps the filled form', async () => {
    const services = await submitForm('expired');

    await completeSignIn(services, user);

    await screen.findByText('Sent');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Is parking included?');
  });

  it('replays a request that was sent while the prompt was open', async () => {
    const services = await submitForm('expired');
    await waitForRoute('SignIn');
    const pendingResponse = apiClient.get('/me');

    await completeSignIn(services, user);

    await screen.findByText('Sent');
    expect((await pendingResponse).status).toBe(200);
  });

  it('does not replay the request for a different account', async () => {
    const services = await submitForm('expired');

    await completeSignIn(services, buildUser());

    await waitForRoute('Tabs');
    expect(mockApi.listRequests('GET /me')).toHaveLength(1);
  });

  it('closes the filled form for a different account', async () => {
    const services = await submitForm('expired');

    await completeSignIn(services, buildUser());

    await waitForRoute('Tabs');
    expect(screen.queryByLabelText('Message', { includeHiddenElements: true })).toBeNull();
  });

  it('rejects the request when the prompt is dismissed', async () => {
    await submitForm('expired');

    await dismissSignIn();

    expect(await screen.findByText('Sign in to continue.')).toBeOnTheScreen();
  });

  it('continues as a guest when the prompt is dismissed', async () => {
    await submitForm('expired');

    await dismissSignIn();

    await screen.findByText('Sign in to continue.');
    expect(useSessionStore.getState().user).toBeNull();
  });

  it('rejects a request with skipSignInPrompt at once', async () => {
    await submitForm('valid');
    await screen.findByText('Sent');
    mockApi.expireSessions();

    const pendingResponse = apiClient.get('/me', { skipSignInPrompt: true });

    await expect(pendingResponse).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});
