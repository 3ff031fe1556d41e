// WebRTC on a phone. A patch gives its data channels a native base64 codec.

/** On first use, so that the app does not start libwebrtc for an IP device. */
export const loadPhonePeerConnection = async () =>
  require('react-native-webrtc').RTCPeerConnection;
