// Keeps one tile live, with the best picture that the recorder, the player and
// the link allow: the main stream, the sub stream, or stills.
import {isOffline, needsUser, policyOf} from '../../core/failures.js';
import {keepTrying} from '../../core/retry.js';
import {ignore, onAbort, throwIfAborted} from '../../core/waiting.js';
import {playerFailure} from '../playerFailure.js';
import {SILENCE_MS} from '../session/patience.js';
import {createLadder} from './ladder.js';
import {startLiveVideo} from './liveVideo.js';
import {isSlowLink, linkTooSlow} from './slowLink.js';
import {createStills} from './stills.js';

const LAG_NOTICE_MS = 20000;
const STILL_FAILURES_BORNE = 2;

const concernsRecorder = error => needsUser(error) || isOffline(error);

/** With `adapts`, a slow link makes it step down; without, it only says so. */
export const startLiveStream = (
  services,
  {tile, stream: wanted, audio, adapts},
) => {
  const {session, timers, link} = services;
  const ladder = createLadder(wanted);
  const stills = createStills(services, tile);
  let running = new AbortController();
  let video = null;
  let trialVideo = null;
  let stillsCause = null;
  let hasStills = Boolean(services.media.openStill);
  let endLagNotice = null;

  const announce = () => {
    const notice = ladder.notice();
    const lag = endLagNotice && !ladder.tooHeavy() && 'slowLink';
    tile.setNotices([notice, lag, ...(video?.notices() ?? [])].filter(Boolean));
  };

  const noteLag = () => {
    endLagNotice?.();
    endLagNotice = timers.after(LAG_NOTICE_MS, () => {
      endLagNotice = null;
      announce();
    });
    announce();
  };

  const canStepDown = () =>
    adapts && (hasStills || ladder.hasVideoBelow(video.stream));

  const stopStills = () => {
    stillsCause = null;
    stills.stop();
  };

  const showFailure = error => {
    stopStills();
    tile.showFailure(error);
  };

  /** A failed still leaves the reason for stills on show, unless it tells more. */
  const showStillsFor = async cause => {
    if (!hasStills) {
      return tile.showFailure(cause);
    }
    stillsCause = cause;
    return stills.showInstead({
      small: wanted === 'sub',
      onStill: url => tile.showStill(url, cause),
      onFailure: error =>
        tile.showFailure(concernsRecorder(error) ? error : cause),
    });
  };

  /** Resolves if there are none to be had: late video is then the best there is. */
  const showStillsForLink = () =>
    stills
      .showInstead({
        small: true,
        onStill: tile.showStill,
        onFailure: (error, failuresBefore) => {
          if (concernsRecorder(error)) {
            tile.showFailure(error);
          } else if (failuresBefore >= STILL_FAILURES_BORNE) {
            throw error;
          }
        },
      })
      .catch(error => {
        if (needsUser(error) || error.code === 'cancelled') {
          throw error;
        }
        hasStills = false;
        ladder.allow(ladder.tooHeavy());
        noteLag();
      });

  /** A camera that gives stills is there, and may only be slow. */
  const onOverdue = error => {
    if (error.details.reason !== 'late' || !tile.status().stillUrl) {
      showFailure(error);
    }
  };

  const startVideo = (stream, isTrial) =>
    startLiveVideo(services, {
      tile,
      stream,
      audio,
      isTrial,
      beforeShowing: stopStills,
      onLag: () => (canStepDown() ? video.end(linkTooSlow()) : noteLag()),
      onOverdue,
    });

  /** The last picture bridges the change, for no longer than a silence would. */
  const coverUnlessReplaced = signal => {
    const {feed} = tile.status();
    const isFrozen = () => feed && feed === tile.status().feed;
    timers
      .sleep(SILENCE_MS, signal)
      .then(() => isFrozen() && tile.showConnecting(), ignore);
  };

  const stepDownFor = (error, signal) => {
    if (isSlowLink(error) && !canStepDown()) {
      noteLag();
    } else if (!ladder.ruleOut(video.stream, error)) {
      throw error;
    }
    if (isSlowLink(error)) {
      announce();
      link.noteStepDown();
      coverUnlessReplaced(signal);
    } else if (tile.status().feed) {
      tile.showConnecting();
    }
  };

  const play = async (signal, markWorking) => {
    video = trialVideo ?? startVideo(ladder.stream(), false);
    const {opened, shown, ended, end} = video;
    if (hasStills && !trialVideo && !stillsCause && !tile.status().failure) {
      // On a slow link the picture is old already, and the still goes first.
      stills.showWhileWaiting(link.isStrained() ? Promise.resolve() : opened);
    }
    trialVideo = null;
    shown.then(() => {
      markWorking();
      announce();
    });
    const stopListening = onAbort(signal, () => end());
    const error = await ended.finally(stopListening);
    throwIfAborted(signal);
    stepDownFor(error, signal);
  };

  const showBest = async (signal, markWorking) => {
    hasStills &&= Boolean((await session.connection()).driver.still);
    throwIfAborted(signal);
    while (ladder.stream() || ladder.tooHeavy()) {
      await (ladder.stream() ? play(signal, markWorking) : showStillsForLink());
    }
    announce();
    // The tile shows why there is no video, with stills or without.
    await showStillsFor(ladder.failure()).catch(ignore);
  };

  const onFailure = error => {
    ladder.forgetAbsence();
    if (error.code === 'streamPortClosed') {
      stillsCause || showStillsFor(error).catch(ignore);
    } else if (error.code !== 'cancelled') {
      showFailure(error);
    } else if (tile.status().feed) {
      // Its connection was dropped, and the next try will tell why.
      tile.showConnecting();
    }
  };

  const run = (passedTrial = null) => {
    running.abort();
    trialVideo?.end();
    trialVideo = passedTrial;
    running = new AbortController();
    const {signal} = running;
    stopStills();
    keepTrying({timers, signal, onFailure}, ({markWorking}) =>
      showBest(signal, markWorking),
    ).catch(ignore); // The tile shows the failure that ended it.
  };

  const restart = () => {
    // The network may be another.
    ladder.forgetLink();
    tile.showConnecting();
    run();
  };

  const tryStepUp = async signal => {
    const trial = startVideo(ladder.tooHeavy(), true);
    const listening = [signal, running.signal].map(each =>
      onAbort(each, () => trial.end()),
    );
    const error = await Promise.race([trial.shown, trial.ended]);
    listening.forEach(stopListening => stopListening());
    if (error && policyOf(error).isRetried) {
      return false;
    }
    // It has kept up, or has failed for good, which is not the link's doing.
    ladder.allow(trial.stream);
    error ? restart() : run(trial);
    return true;
  };

  const stepDown = () => video && canStepDown() && video.end(linkTooSlow());
  const leaveLink = link.join({tooHeavy: ladder.tooHeavy, stepDown, tryStepUp});
  if (adapts && wanted === 'main' && link.isTooSlowForMain()) {
    ladder.ruleOut('main', linkTooSlow());
    link.noteStepDown();
  }
  run();

  return {
    restart,
    stop: () => {
      running.abort();
      trialVideo?.end();
      stills.close();
      endLagNotice?.();
      leaveLink();
    },
    describePicture: frame => video?.describePicture(frame),
    onPlayerFailure: reason => video?.onPlayerFailure(playerFailure(reason)),
  };
};
