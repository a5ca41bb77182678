import { useEffect, useEffectEvent, useId, useImperativeHandle, useState } from 'react';
import type { CSSProperties, PointerEvent, ReactElement, WheelEvent } from 'react';
import { View } from 'react-native';

import { calculateCenter, type Coordinates, type MapBounds, type MapViewProps } from '@/platform';

const ZOOM_RATE_PER_WHEEL_PIXEL = 0.002;
const MAX_DEGREES_PER_PIXEL = 0.05;

interface DragStart {
  x: number;
  y: number;
  center: Coordinates;
}

/** A repeating street pattern under the app's pins. Dragging pans it and the wheel zooms it. */
export function SvgMap({ ref, isInteractive = true, ...props }: MapViewProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
  const [bounds, setBounds] = useState(props.initialBounds);
  const [dragStart, setDragStart] = useState<DragStart | null>(null);
  const center = calculateCenter(bounds);
  // A snippet sits inside a button, which may not contain another.
  const PinElement = isInteractive ? 'button' : 'span';
  const degreesPerPixel = Math.max(
    (bounds.east - bounds.west) / width,
    (bounds.north - bounds.south) / height,
  );

  function projectPosition({ lat, lon }: Coordinates): PixelOffset {
    return {
      left: width / 2 + (lon - center.lon) / degreesPerPixel,
      top: height / 2 - (lat - center.lat) / degreesPerPixel,
    };
  }

  function calculateViewport({ lat, lon }: Coordinates, resolution: number): MapBounds {
    const [latRadius, lonRadius] = [(height / 2) * resolution, (width / 2) * resolution];
    return { south: lat - latRadius, west: lon - lonRadius, north: lat + latRadius, east: lon + lonRadius };
  }

  function calculateDraggedViewport(start: DragStart, event: PointerEvent): MapBounds {
    const lat = start.center.lat + (event.clientY - start.y) * degreesPerPixel;
    const lon = start.center.lon - (event.clientX - start.x) * degreesPerPixel;
    return calculateViewport({ lat, lon }, degreesPerPixel);
  }

  function finishMove(targetBounds: MapBounds, isUserGesture: boolean): void {
    setBounds(targetBounds);
    props.onMoveEnd?.({ bounds: targetBounds, isUserGesture });
  }

  function handlePointerDown(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    setDragStart({ x: event.clientX, y: event.clientY, center });
  }

  function handlePointerUp(event: PointerEvent): void {
    if (!dragStart) return;
    setDragStart(null);
    if (event.clientX === dragStart.x && event.clientY === dragStart.y) props.onMapPress?.();
    else finishMove(calculateDraggedViewport(dragStart, event), true);
  }

  function handleWheel(event: WheelEvent): void {
    const resolution = degreesPerPixel * Math.exp(event.deltaY * ZOOM_RATE_PER_WHEEL_PIXEL);
    finishMove(calculateViewport(center, Math.min(resolution, MAX_DEGREES_PER_PIXEL)), true);
  }

  const reportLoadFailure = useEffectEvent(() => props.onLoadFailure?.());
  // Google Maps gets no tiles when it opens offline.
  useEffect(() => {
    if (!navigator.onLine) reportLoadFailure();
  }, []);

  useImperativeHandle(ref, () => ({ showBounds: (targetBounds) => finishMove(targetBounds, false) }));

  return (
    <View
      testID={isInteractive ? 'map' : 'map-snippet'}
      role="group"
      aria-label={props.accessibilityLabel}
      style={props.style}
      onLayout={(event) => event.nativeEvent.layout.width > 0 && setSize(event.nativeEvent.layout)}
    >
      <div inert={!isInteractive} style={styles.surface} onWheel={handleWheel}>
        <svg
          style={styles.surface}
          onPointerDown={handlePointerDown}
          onPointerMove={(event) => dragStart && setBounds(calculateDraggedViewport(dragStart, event))}
          onPointerUp={handlePointerUp}
        >
          <StreetPattern {...projectPosition(calculateCenter(props.initialBounds))} />
        </svg>
        {props.pins.map(({ id, label, position, content }) => (
          <PinElement
            key={id}
            aria-label={label}
            aria-pressed={id === props.selectedPinId}
            style={{
              ...styles.pin,
              ...projectPosition(position),
              zIndex: id === props.selectedPinId ? 1 : 0,
            }}
            onClick={() => props.onPinPress?.(id)}
          >
            {content}
          </PinElement>
        ))}
      </div>
    </View>
  );
}

interface PixelOffset {
  left: number;
  top: number;
}

function StreetPattern({ left, top }: PixelOffset): ReactElement {
  const id = useId();
  const transform = `translate(${left} ${top}) rotate(-6) translate(-270 -400)`;

  return (
    <>
      <pattern id={id} width={560} height={800} patternUnits="userSpaceOnUse" patternTransform={transform}>
        <rect width={560} height={800} fill="#E9EEE8" />
        <ellipse cx={410} cy={205} rx={66} ry={44} fill="#C3DDF0" />
        <rect x={90} y={340} width={110} height={92} rx={24} fill="#CBE6CF" />
        <path d="M35 0V800M175 0V800M235 0V800M375 0V800M440 0V800M510 0V800" stroke="#FFF" strokeWidth={3} />
        <path
          d="M0 40H560M0 140H560M0 235H560M0 425H560M0 500H560M0 660H560M0 745H560"
          stroke="#FFF"
          strokeWidth={3}
        />
        <path d="M112 0V800M310 0V800M0 315H560M0 575H560" stroke="#FFF" strokeWidth={8} />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${id})`} />
    </>
  );
}

const styles = {
  surface: {
    position: 'absolute',
    inset: 0,
    width: '100%',
    height: '100%',
    overflow: 'clip',
    touchAction: 'none',
    userSelect: 'none',
  },
  pin: {
    all: 'unset',
    position: 'absolute',
    width: 'max-content',
    translate: '-50% -50%',
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;
