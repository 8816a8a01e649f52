import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

interface Size {
  width: number;
  height: number;
}

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 2.5;
const TAP_TOLERANCE = 20;

/** Keeps content that is larger than the viewport over it, and centers smaller content. */
function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const limit = Math.max(contentLength - viewportLength, 0) / 2;
  return clamp(offset, -limit, limit);
}

/** Pinch, double tap and pan for `content` that is centered in `viewport`. */
export function useZoomGestures(viewport: Size, content: Size) {
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function constrainTransform(scale: number, x: number, y: number) {
    'worklet';
    return {
      scale,
      x: clampOffset(x, content.width * scale, viewport.width),
      y: clampOffset(y, content.height * scale, viewport.height),
    };
  }

  /** Returns the transform that multiplies the scale by `factor` and keeps the focal point fixed. */
  function getZoomedTransform(factor: number, focalX: number, focalY: number) {
    'worklet';
    const { scale, x, y } = transform.get();
    const newScale = clamp(scale * factor, 1, MAX_SCALE);
    const growth = newScale / scale - 1;
    return constrainTransform(
      newScale,
      x - (focalX - viewport.width / 2 - x) * growth,
      y - (focalY - viewport.height / 2 - y) * growth,
    );
  }

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      transform.set(getZoomedTransform(scaleChange, focalX, focalY)),
  });
  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(constrainTransform(scale, x + changeX, y + changeY));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: TAP_TOLERANCE,
    onActivate: ({ x, y }) => {
      const { scale } = transform.get();
      transform.set(withTiming(getZoomedTransform(scale > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE, x, y)));
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function zoomCenter(factor: number): void {
    transform.set(withTiming(getZoomedTransform(factor, viewport.width / 2, viewport.height / 2)));
  }

  return { gesture, zoomStyle, zoomCenter };
}
