// Whether the phone has no network interface at all. Wi-Fi without internet
// still reaches recorders, so it counts as a network.
import NetInfo, {useNetInfo} from '@react-native-community/netinfo';

// Left on, the library asks a Google server whether the internet is there.
NetInfo.configure({reachabilityShouldRun: () => false});

export const useOffline = () => useNetInfo().isConnected === false;
