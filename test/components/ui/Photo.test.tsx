import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { apiClient } from '@/api/client';
import { Photo } from '@/components/ui/Photo';

function failImageLoad() {
  fireEvent(screen.getByTestId('photo-image'), 'error', { nativeEvent: { error: 'HTTP 404' } });
}

beforeEach(() => {
  apiClient.defaults.baseURL = 'https://api.deskari.test';
});

describe('Photo', () => {
  it('resolves a root-relative path against the API URL', () => {
    render(<Photo path="/photos/a.webp" accessibilityLabel="Lounge" />);

    expect(screen.getByTestId('photo-image')).toHaveProp('source', [
      { uri: 'https://api.deskari.test/photos/a.webp' },
    ]);
  });

  it('shows the placeholder when path is undefined', () => {
    render(<Photo path={undefined} accessibilityLabel="Lounge" />);

    expect(screen.getByTestId('photo-placeholder')).toBeOnTheScreen();
  });

  it('shows the placeholder after a load error', () => {
    render(<Photo path="/photos/a.webp" accessibilityLabel="Lounge" />);

    failImageLoad();

    expect(screen.getByTestId('photo-placeholder')).toBeOnTheScreen();
  });

  it('retries a failed load when the connection returns', () => {
    onlineManager.setOnline(false);
    render(<Photo path="/photos/a.webp" accessibilityLabel="Lounge" />);
    failImageLoad();

    act(() => onlineManager.setOnline(true));

    expect(screen.getByTestId('photo-image')).toBeOnTheScreen();
  });

  it('loads a new path after the previous one failed', () => {
    render(<Photo path="/photos/a.webp" accessibilityLabel="Lounge" />);
    failImageLoad();

    screen.rerender(<Photo path="/photos/b.webp" accessibilityLabel="Lounge" />);

    expect(screen.getByTestId('photo-image')).toBeOnTheScreen();
  });
});
