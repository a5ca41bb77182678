import { fireEvent, screen, within } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { createFakeServices } from '../../support/fakes';
import { pressButton, pressControl } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderApp';
import { createSpace, renderSpaceDetail } from '../../support/spaces';

const PHOTOS = ['/photos/desks.webp', '/photos/lounge.webp', '/photos/terrace.webp'];

it.each([
  ['summary line', 'Coworking · Indiranagar · 1.2 km'],
  ['address', '12th Main Road, Indiranagar, Bengaluru'],
  ['capacity', 'Up to 180'],
  ['opening hours', '8 am – 10 pm'],
  ['typical reply time', '3 hours'],
  ['amenities', 'High-speed Wi-Fi'],
])('shows the %s', async (_field, expectedText) => {
  await renderSpaceDetail();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows the default reply time for a space without a median', async () => {
  await renderSpaceDetail({ medianReplyHours: null });

  expect(screen.getByText('Usually replies within 1 business day')).toBeOnTheScreen();
});

it('shows no seat limit for a virtual office', async () => {
  await renderSpaceDetail({ type: 'virtual_office', capacityMax: 1 });

  expect(screen.getByText('Any team')).toBeOnTheScreen();
});

it.each([
  [10, 0],
  [800, 1],
])('at scroll offset %i the header shows the name %i times', async (y, expectedCount) => {
  await renderSpaceDetail();

  fireEvent.scroll(screen.getByTestId('space-detail'), { nativeEvent: { contentOffset: { y } } });

  expect(within(screen.getByTestId('detail-header')).queryAllByText('Banyan Works')).toHaveLength(
    expectedCount,
  );
});

it('shares a link to the space', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { space } = await renderSpaceDetail();

  await pressButton('Share');

  expect(shareSpy).toHaveBeenCalledWith({
    message: `Banyan Works, Indiranagar on Deskari: ${mockApi.url}/app/spaces/${space.id}`,
  });
});

describe('photos', () => {
  it('shows a placeholder for a space without photos', async () => {
    await renderSpaceDetail({ photos: [], cardPhotoUrl: null });

    const detail = within(screen.getByTestId('space-detail'));
    expect(detail.getByTestId('photo-placeholder', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('opens the gallery from a photo', async () => {
    await renderSpaceDetail({ photos: PHOTOS });

    await pressButton('Photo 1 of 3');

    expect(await screen.findByRole('radio', { name: 'Show photo 1' })).toBeChecked();
  });

  it('moves the gallery to a pressed thumbnail', async () => {
    await renderScreen('Gallery', { params: { spaceName: 'Banyan Works', photos: PHOTOS, initialIndex: 0 } });

    await pressControl('radio', 'Show photo 3');

    expect(screen.getByText('3 / 3')).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('opens the position in the phone’s maps app', async () => {
    const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderSpaceDetail();

    await pressButton(/^Open in Maps/);

    expect(openUrlSpy).toHaveBeenCalledWith(
      expect.stringMatching(/^(maps|geo):.*12\.9719,77\.6412.*Banyan%20Works/),
    );
  });

  it('says so when no maps app opens', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler for the URL scheme'));
    await renderSpaceDetail();

    await pressButton(/^Open in Maps/);

    expect(await screen.findByText('Couldn’t open Maps on this phone.')).toBeOnTheScreen();
  });

  it('removes a map that fails to load', async () => {
    await renderSpaceDetail();
    const map = screen.getByLabelText('Map of Banyan Works');

    fireEvent(map, 'loadFailure');

    expect(map).not.toBeOnTheScreen();
  });

  it('shows only the address when the map is unavailable', async () => {
    const services = createFakeServices();
    services.map.isAvailable = false;

    await renderScreen('SpaceDetail', { params: { spaceId: createSpace().id }, services });

    expect(await screen.findByText('12th Main Road, Indiranagar, Bengaluru')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Map of Banyan Works')).not.toBeOnTheScreen();
  });
});
