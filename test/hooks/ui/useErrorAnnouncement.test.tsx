import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';

const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announceMessage.mockClear());

describe('useErrorAnnouncement', () => {
  it.each([
    { name: 'a field error', element: <FieldError message="Enter your name" /> },
    { name: 'a danger notice', element: <Notice tone="danger" message="Enter your name" /> },
  ])('announces $name on iOS only', ({ element }) => {
    const expectedCalls = Platform.select({ ios: [['Enter your name']], android: [] });

    render(element);

    expect(announceMessage.mock.calls).toEqual(expectedCalls);
  });

  it('does not announce a notice of another tone', () => {
    render(<Notice tone="info" message="Prices include GST" />);

    expect(announceMessage).not.toHaveBeenCalled();
  });
});
