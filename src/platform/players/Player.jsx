// One feed on a phone. An iPhone draws it with the frame player, and Android only
// a paused single view. The native player has the rest, and all that the other fails at.
import {useContext, useState} from 'react';
import {Platform} from 'react-native';
import {NativePlayer} from './NativePlayer';
import {PagePlayer} from './PagePlayer';
import {notePlayer} from './playerLog';
import {PlayerPageContext} from './PlayerStage';

const isIos = Platform.OS === 'ios';
const NATIVE_PLAYER = isIos ? 'AVPlayer' : 'ExoPlayer';

const ChosenPlayer = ({isSingle, onPicture, onFailure, ...props}) => {
  const {feed} = props;
  const page = useContext(PlayerPageContext);
  const [prefersPage] = useState(isIos || (isSingle && feed.isPaused));
  const [fellBackFor, setFellBackFor] = useState(() =>
    prefersPage ? page.faultWith(feed) : null,
  );
  const usesPage = prefersPage && !fellBackFor;

  const note = outcome =>
    notePlayer(usesPage ? 'framePlayer' : NATIVE_PLAYER, feed, {
      outcome,
      fellBackFor,
    });
  const reports = {
    onPicture(facts) {
      note('played');
      onPicture?.(facts);
    },
    onFailure(reason) {
      note(reason);
      onFailure(reason);
    },
  };
  const fallBack = reason => {
    note(reason);
    setFellBackFor(reason);
    props.onPictureLost?.();
  };

  return usesPage ? (
    <PagePlayer {...props} {...reports} page={page} onGiveUp={fallBack} />
  ) : (
    <NativePlayer {...props} {...reports} page={page} />
  );
};

export const Player = props => <ChosenPlayer key={props.feed.url} {...props} />;
