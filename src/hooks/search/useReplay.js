// Starts the replay that Live asked for, once the recorder has told its time.
import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

/** `play(time)` is called once, with a time by the recorder's clock. */
export const useReplay = ({info, active}, play) => {
  const navigation = useNavigation();
  const {replayFrom} = useRoute().params;
  const isDue = active && Boolean(replayFrom && info.zone);
  const start = useEffectEvent(() => {
    navigation.setParams({replayFrom: undefined});
    play(replayFrom + info.skewMs);
  });
  useEffect(() => {
    if (isDue) {
      start();
    }
  }, [isDue]);
};
