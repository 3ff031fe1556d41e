// Plays the part of react-native-video's native view in Jest tests.
import {act, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

/** The props of each native view, as the library hands them over. */
export const nativeVideos = () =>
  screen.UNSAFE_queryAllByType('RCTVideo').map(({props}) => props);

export const sendEvent = (video, name, nativeEvent = {}) =>
  act(async () => video[name]({nativeEvent}));

export const showPicture = video =>
  Platform.OS === 'ios'
    ? sendEvent(video, 'onReadyForDisplay')
    : sendEvent(video, 'onVideoLoad', {naturalSize: {width: 640, height: 360}});
