// Pinch and pan in single view. The picture follows on the UI thread; the store
// hears of the zoom when the fingers lift.
import {useEffect, useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {panBy, pinchBy, UNZOOMED} from '../../hooks/video/zoom';

// A zoom too slight to see would still stop the swipe.
const SMALLEST_ZOOM = 1.05;

export const useZoomGesture = ({layout, zoom, actions}, size) => {
  const view = useSharedValue(UNZOOMED);
  const isZoomed = zoom > 1;

  useEffect(() => {
    view.set(isZoomed ? panBy(view.get(), 0, 0, size) : UNZOOMED);
  }, [view, isZoomed, size]);

  const gesture = useMemo(() => {
    const reportZoom = scale => actions.zoomed(scale);
    const pinch = Gesture.Pinch()
      .withTestId('video-pinch')
      .enabled(layout === 1)
      .onChange(({scaleChange, focalX, focalY}) => {
        view.set(
          pinchBy(view.get(), scaleChange, {x: focalX, y: focalY}, size),
        );
      })
      .onEnd(() => {
        const settled =
          view.get().scale < SMALLEST_ZOOM ? UNZOOMED : view.get();
        view.set(settled);
        scheduleOnRN(reportZoom, settled.scale);
      });
    const pan = Gesture.Pan()
      .enabled(isZoomed)
      .averageTouches(true)
      .onChange(({changeX, changeY}) => {
        view.set(panBy(view.get(), changeX, changeY, size));
      });
    return Gesture.Simultaneous(pinch, pan);
  }, [actions, layout, isZoomed, size, view]);

  return {view, gesture};
};
