import { Platform } from 'react-native';

import { audioRecorder } from '@/platform/native/audioRecorder';

const mockDeleteFile = jest.fn();
const mockRecorder = {
  uri: 'file:///cache/recording-1.m4a',
  addListener: jest.fn((_eventName, _listener) => ({ remove: jest.fn() })),
  getStatus: jest.fn(),
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  release: jest.fn(),
  stop: jest.fn(),
};

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  RecordingPresets: {
    HIGH_QUALITY: { numberOfChannels: 2, ios: { outputFormat: 'aac ' }, android: { outputFormat: 'mpeg4' } },
  },
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ exists: true, delete: () => mockDeleteFile(uri) })),
}));
jest.useFakeTimers();

const expoAudio = jest.requireMock('expo-audio');
const onProgress = jest.fn();
const onAutoStop = jest.fn();

function startRecording() {
  return audioRecorder.startRecording({ maxDurationMs: 60_000, onProgress, onAutoStop });
}

function pollStatus(status: { durationMillis: number; metering?: number }) {
  mockRecorder.getStatus.mockReturnValue(status);
  jest.runOnlyPendingTimers();
}

function expectMicrophoneReleased() {
  expect(mockRecorder.release).toHaveBeenCalledTimes(1);
  expect(expoAudio.setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false }),
  );
}

afterEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
});

describe('audioRecorder.startRecording', () => {
  it("records one channel in the platform's AAC format", async () => {
    const outputFormat = Platform.select({ ios: 'aac ', android: 'mpeg4' });

    await startRecording();

    expect(expoAudio.AudioModule.AudioRecorder).toHaveBeenCalledWith(
      expect.objectContaining({ numberOfChannels: 1, outputFormat }),
    );
  });

  it('passes the limit to the recorder in seconds', async () => {
    await startRecording();

    expect(mockRecorder.record).toHaveBeenCalledWith({ forDuration: 60 });
  });

  it('reports progress', async () => {
    await startRecording();

    pollStatus({ durationMillis: 1200, metering: -30 });

    expect(onProgress).toHaveBeenCalledWith({ elapsedMs: 1200, level: 0.5 });
  });

  it('reports that the recorder stopped by itself', async () => {
    await startRecording();

    mockRecorder.addListener.mock.lastCall?.[1]({ isFinished: true });

    expect(onAutoStop).toHaveBeenCalledTimes(1);
  });

  it('releases the microphone when preparation fails', async () => {
    mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('Microphone in use'));

    await expect(startRecording()).rejects.toThrow('Microphone in use');

    expectMicrophoneReleased();
  });
});

describe('recording session', () => {
  it.each(['stop', 'cancel'] as const)('releases the microphone on %s', async (operation) => {
    const session = await startRecording();

    await session[operation]();

    expectMicrophoneReleased();
  });

  it('reports no progress after stop', async () => {
    const session = await startRecording();
    await session.stop();

    pollStatus({ durationMillis: 0 });

    expect(onProgress).not.toHaveBeenCalled();
  });

  it('keeps the duration after the recorder resets it', async () => {
    const session = await startRecording();
    pollStatus({ durationMillis: 59_950 });
    pollStatus({ durationMillis: 0 });

    const clip = await session.stop();

    expect(clip.durationMs).toBe(59_950);
  });

  it('returns a clip that appends the recorded file to a form', async () => {
    const formData = new FormData();
    const append = jest.spyOn(formData, 'append').mockImplementation();
    const session = await startRecording();
    const clip = await session.stop();

    clip.appendTo(formData, 'audio');

    expect(append).toHaveBeenCalledWith('audio', {
      uri: 'file:///cache/recording-1.m4a',
      name: 'recording.m4a',
      type: 'audio/mp4',
    });
  });

  it('deletes the file on cancel', async () => {
    const session = await startRecording();

    await session.cancel();

    expect(mockDeleteFile).toHaveBeenCalledWith('file:///cache/recording-1.m4a');
  });
});
