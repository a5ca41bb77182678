import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';

import type { MapHandle, MapViewProps } from '@/platform';
import { GoogleMap } from '@/platform/native/GoogleMap';
import { createMapService } from '@/platform/native/map';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { hasGoogleMapsApiKey: { android: true, ios: false } } },
}));
jest.useFakeTimers();

const BOUNDS = { south: 12, west: 76, north: 13, east: 78 };
const REGION = { latitude: 12.5, longitude: 77, latitudeDelta: 1, longitudeDelta: 2 };

function buildPin(label = '₹51k') {
  return { id: 'space-1', position: { lat: 12.9, lon: 77.6 }, label, content: <Text>{label}</Text> };
}

function TestMap(props: Partial<MapViewProps>) {
  return <GoogleMap accessibilityLabel="Map" initialBounds={BOUNDS} pins={[buildPin()]} {...props} />;
}

function getMap() {
  return screen.getByLabelText('Map');
}

function getMarker() {
  return screen.getByLabelText(/₹/);
}

function runTimers() {
  act(() => jest.runOnlyPendingTimers());
}

describe('createMapService', () => {
  it('is available only on a platform with an API key', () => {
    expect(createMapService().isAvailable).toBe(Platform.select({ android: true, ios: false }));
  });
});

describe('GoogleMap camera', () => {
  it('starts at the initial bounds on the Google provider', () => {
    render(<TestMap />);

    expect(getMap().props).toMatchObject({ provider: 'google', initialRegion: REGION });
  });

  it.each([true, false])('reports the visible bounds after a move with isGesture %s', (isGesture) => {
    const onMoveEnd = jest.fn();
    render(<TestMap onMoveEnd={onMoveEnd} />);

    fireEvent(getMap(), 'regionChangeComplete', REGION, { isGesture });

    expect(onMoveEnd).toHaveBeenCalledWith({ bounds: BOUNDS, isUserGesture: isGesture });
  });

  it('clamps the visible bounds to valid coordinates', () => {
    const onMoveEnd = jest.fn();
    render(<TestMap onMoveEnd={onMoveEnd} />);

    fireEvent(getMap(), 'regionChangeComplete', { ...REGION, latitudeDelta: 170, longitudeDelta: 300 }, {});

    expect(onMoveEnd.mock.lastCall[0].bounds).toEqual({ south: -72.5, west: -73, north: 90, east: 180 });
  });

  it('animates to the bounds given to showBounds', () => {
    const animateToRegion = jest.fn();
    const mapRef = createRef<MapHandle>();
    render(<TestMap ref={mapRef} />, { createNodeMock: () => ({ animateToRegion }) });

    mapRef.current?.showBounds(BOUNDS);

    expect(animateToRegion).toHaveBeenCalledWith(REGION);
  });
});

describe('GoogleMap touches', () => {
  it('reports the id of a pressed pin', () => {
    const onPinPress = jest.fn();
    render(<TestMap onPinPress={onPinPress} />);

    fireEvent.press(getMarker());

    expect(onPinPress).toHaveBeenCalledWith('space-1');
  });

  it.each([
    ['press', 1],
    ['marker-press', 0],
  ])('for the action %s, calls onMapPress %s times', (action, expectedCount) => {
    const onMapPress = jest.fn();
    render(<TestMap onMapPress={onMapPress} />);

    fireEvent.press(getMap(), { nativeEvent: { action } });

    expect(onMapPress).toHaveBeenCalledTimes(expectedCount);
  });

  it('passes touches through a snippet', () => {
    render(<TestMap isInteractive={false} />);

    expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
  });
});

describe('GoogleMap pins', () => {
  it('stops redrawing an idle pin', () => {
    render(<TestMap />);
    runTimers();

    screen.rerender(<TestMap pins={[buildPin()]} />);

    expect(getMarker()).toHaveProp('tracksViewChanges', false);
  });

  it.each([
    ['label', { pins: [buildPin('₹9k')] }],
    ['selection', { selectedPinId: 'space-1' }],
  ])('redraws a pin when its %s changes', (_changeName, changedProps) => {
    render(<TestMap />);
    runTimers();

    screen.rerender(<TestMap {...changedProps} />);

    expect(getMarker()).toHaveProp('tracksViewChanges', true);
  });

  it('draws the selected pin on top', () => {
    render(<TestMap selectedPinId="space-1" />);

    expect(getMarker()).toHaveProp('zIndex', 1);
  });
});

describe('GoogleMap loading', () => {
  it('reports a failure when the load timeout elapses', () => {
    const onLoadFailure = jest.fn();
    render(<TestMap onLoadFailure={onLoadFailure} />);

    runTimers();

    expect(onLoadFailure).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['mapLoaded', []],
    ['regionChangeComplete', [REGION, { isGesture: true }]],
  ])('reports no failure after %s', (eventName, eventArguments) => {
    const onLoadFailure = jest.fn();
    render(<TestMap onLoadFailure={onLoadFailure} />);
    fireEvent(getMap(), eventName, ...eventArguments);

    runTimers();

    expect(onLoadFailure).not.toHaveBeenCalled();
  });
});
