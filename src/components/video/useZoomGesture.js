// Pinch and pan in single view. The picture follows on the UI thread; the store
// hears of the zoom when the fingers lift.
import {useEffect, useMemo, useRef, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {panBy, pinchBy, UNZOOMED} from '../../hooks/video/zoom';

// A zoom too slight to see would still stop the swipe.
const SMALLEST_ZOOM = 1.05;

/** `aspect` is the picture's shape, where it is known. */
export const useZoomGesture = (
  {layout, zoom, actions},
  {width, height},
  aspect,
) => {
  const size = useMemo(
    () => ({width, height, aspect}),
    [width, height, aspect],
  );
  const view = useSharedValue(UNZOOMED);
  const focus = useSharedValue({x: width / 2, y: height / 2});
  const pinchRef = useRef(undefined);
  const [isPinching, setIsPinching] = useState(false);
  const isZoomed = zoom > 1;

  useEffect(() => {
    view.set(isZoomed ? panBy(view.get(), 0, 0, size) : UNZOOMED);
  }, [view, isZoomed, size]);

  const gesture = useMemo(() => {
    const reportZoom = scale => actions.zoomed(scale);
    // The pinch's own focal point counts from the window in a browser, and from the view on a phone.
    const followFingers = ({allTouches: [first, second]}) => {
      'worklet';
      if (second) {
        focus.set({x: (first.x + second.x) / 2, y: (first.y + second.y) / 2});
      }
    };
    const pinch = Gesture.Pinch()
      .withTestId('video-pinch')
      .enabled(layout === 1)
      .withRef(pinchRef)
      .onTouchesDown(followFingers)
      .onTouchesMove(followFingers)
      .onStart(() => scheduleOnRN(setIsPinching, true))
      .onChange(({scaleChange}) => {
        view.set(pinchBy(view.get(), scaleChange, focus.get(), size));
      })
      .onEnd(() => {
        const settled =
          view.get().scale < SMALLEST_ZOOM ? UNZOOMED : view.get();
        view.set(settled);
        scheduleOnRN(reportZoom, settled.scale);
        scheduleOnRN(setIsPinching, false);
      });
    const pan = Gesture.Pan()
      .enabled(isZoomed)
      .averageTouches(true)
      .onChange(({changeX, changeY}) => {
        view.set(panBy(view.get(), changeX, changeY, size));
      });
    return Gesture.Simultaneous(pinch, pan);
  }, [actions, layout, isZoomed, size, view, focus]);

  return {view, gesture, pinchRef, isPinching};
};
