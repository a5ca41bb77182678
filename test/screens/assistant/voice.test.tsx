import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderAssistant } from '../../support/assistant';
import { pressButton, pressControl } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';

const MICROPHONE_NAME = /Record a voice request|Send recording/;
const START_X = 350;

async function fireMicrophoneEvent(eventName: string, pageX = START_X) {
  const button = screen.getByRole('button', { name: MICROPHONE_NAME });
  await act(async () => fireEvent(button, eventName, { nativeEvent: { pageX } }));
}

async function renderRecording({ eventNames = ['responderGrant'], elapsedMs = 3000 } = {}) {
  const { audioRecorder } = await renderAssistant();
  for (const eventName of eventNames) await fireMicrophoneEvent(eventName);
  await act(async () => audioRecorder.emitProgress({ elapsedMs, level: 0.5 }));
  return audioRecorder;
}

describe('holding', () => {
  it.each([
    [3000, '0:03'],
    [53_000, '7s left'],
  ])('shows %i ms as %s', async (elapsedMs, expectedText) => {
    await renderRecording({ elapsedMs });

    expect(screen.getByRole('timer')).toHaveTextContent(expectedText);
  });

  it('shows the input level', async () => {
    await renderRecording();

    expect(screen.getAllByTestId('level-bar').at(-1)).toHaveStyle({ height: 12 });
  });

  it('shows the transcript after the release', async () => {
    await renderRecording();

    await fireMicrophoneEvent('responderRelease');

    expect(await screen.findByText('Sample transcript')).toBeOnTheScreen();
  });

  it('sends the recording at 60 seconds', async () => {
    await renderRecording({ elapsedMs: 60_000 });

    expect(await screen.findByText('Sample transcript')).toBeOnTheScreen();
  });

  it('deletes the clip once it is answered', async () => {
    const audioRecorder = await renderRecording();

    await fireMicrophoneEvent('responderRelease');

    await waitFor(() => expect(audioRecorder.discardCount).toBe(1));
  });

  it.each([
    ['a slide to the left', () => fireMicrophoneEvent('responderMove', START_X - 120)],
    ['an interrupted touch', () => fireMicrophoneEvent('responderTerminate')],
    ['leaving the tab', () => pressControl('tab', 'Saved')],
  ])('cancels on %s', async (_name, cancelRecording) => {
    const audioRecorder = await renderRecording();

    await cancelRecording();

    await waitFor(() => expect(audioRecorder.status).toBe('cancelled'));
  });
});

describe('without holding', () => {
  const TAP_EVENT_NAMES = ['responderGrant', 'responderRelease'];

  it('keeps recording after a tap', async () => {
    const audioRecorder = await renderRecording({ eventNames: TAP_EVENT_NAMES });

    expect(audioRecorder.status).toBe('recording');
  });

  it('cancels with a button', async () => {
    const audioRecorder = await renderRecording({ eventNames: TAP_EVENT_NAMES });

    await pressButton('Cancel');

    await waitFor(() => expect(audioRecorder.status).toBe('cancelled'));
  });

  it.each(['accessibilityTap', 'accessibilityAction'])(
    'sends on a screen reader’s second %s',
    async (eventName) => {
      await renderRecording({ eventNames: [eventName] });

      await fireMicrophoneEvent(eventName);

      expect(await screen.findByText('Sample transcript')).toBeOnTheScreen();
    },
  );
});

describe('failures', () => {
  it('reports silence', async () => {
    mockApi.stubError('POST /assistant', 400, 'speech_not_recognized');
    await renderRecording();

    await fireMicrophoneEvent('responderRelease');

    expect(await screen.findByText(/^We didn’t catch that/)).toBeOnTheScreen();
  });

  it('resends the clip on Retry', async () => {
    const restoreRoute = mockApi.stubError('POST /assistant', 503, 'assistant_unavailable');
    await renderRecording();
    await fireMicrophoneEvent('responderRelease');
    await screen.findByRole('alert');
    restoreRoute();

    await pressButton('Retry');

    expect(await screen.findByText('Sample transcript')).toBeOnTheScreen();
  });

  it('reports a recorder that cannot start', async () => {
    const { audioRecorder } = await renderAssistant();
    audioRecorder.startError = new Error('microphone is in use');

    await fireMicrophoneEvent('responderGrant');

    expect(await screen.findByText(/^Couldn’t record/)).toBeOnTheScreen();
  });
});

describe('permission', () => {
  it('only prompts on the first press', async () => {
    const { audioRecorder } = await renderAssistant('undetermined');

    await fireMicrophoneEvent('responderGrant');

    expect(audioRecorder).toMatchObject({ promptCount: 1, status: 'idle' });
  });

  it('hides the microphone when the prompt is denied', async () => {
    const { audioRecorder } = await renderAssistant('undetermined');
    audioRecorder.promptResponse = 'denied';

    await fireMicrophoneEvent('responderGrant');

    expect(screen.queryByRole('button', { name: MICROPHONE_NAME })).toBeNull();
  });

  it('keeps the text box without the permission', async () => {
    await renderAssistant('denied');

    expect(screen.getByLabelText('Type what you need')).toBeOnTheScreen();
  });
});
