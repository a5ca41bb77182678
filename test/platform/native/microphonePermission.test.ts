import { createMicrophonePermission } from '@/platform/native/microphonePermission';

const mockGetResponse = jest.fn();

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: () => mockGetResponse(),
  requestRecordingPermissionsAsync: () => mockGetResponse(),
}));

describe('microphone permission', () => {
  it.each([
    ['a grant', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['a fresh install', 'undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['an expired one-time grant', 'undetermined', { status: 'denied', granted: false, canAskAgain: true }],
    ['a permanent denial', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
  ])('reads %s as %s', async (_caseName, expectedState, response) => {
    mockGetResponse.mockResolvedValue(response);

    await expect(createMicrophonePermission().getPermission()).resolves.toBe(expectedState);
  });

  it.each([
    ['granted', true],
    ['denied', false],
  ])('resolves a request to %s when granted is %s', async (expectedState, granted) => {
    mockGetResponse.mockResolvedValue({ granted, canAskAgain: true });

    await expect(createMicrophonePermission().requestPermission()).resolves.toBe(expectedState);
  });

  it('stays denied after a declined prompt that Android would show again', async () => {
    mockGetResponse.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });
    const permission = createMicrophonePermission();

    await permission.requestPermission();

    await expect(permission.getPermission()).resolves.toBe('denied');
  });
});
