// Save clip: choose the camera and the ends, watch it save, and hand it over.
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {PillButton} from '../components/PillButton';
import {ClipCamera, ClipEnds} from '../components/save/ClipEditor';
import {
  ClipFailure,
  ClipGaps,
  ClipHeading,
  ClipProgress,
  SavedClip,
} from '../components/save/ClipStatus';
import {unrecordedMs} from '../hooks/save/clipRange';
import {useClipSave} from '../hooks/save/useClipSave';
import {SheetModal} from './SheetModal';
import {useLastShown} from './useLastShown';

// Longer than between the repeats of a key that is held.
const PREVIEW_AFTER_MS = 250;

const usePreview = (time, onSeek) => {
  const seek = useEffectEvent(() => onSeek(time, {exact: true, latest: time}));
  useEffect(() => {
    const timer = time && setTimeout(() => seek(), PREVIEW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [time]);
};

const ClipButtons = ({clip, canSave, onSave, onClose}) => {
  const {t} = useTranslation();
  const button = (label, onPress, props) => (
    <PillButton
      key={label}
      label={label}
      mode="outlined"
      style={styles.button}
      onPress={onPress}
      {...props}
    />
  );
  if (clip.progress) {
    // The gap is where Save clip was, so that a second tap on that cancels nothing.
    return [
      button(t('common.cancel'), clip.cancel),
      <View key="gap" style={styles.button} />,
    ];
  }
  if (clip.saved) {
    return [
      button(t('save.done'), onClose),
      clip.saved.failure && button(t('common.retry'), onSave),
      button(
        Platform.OS === 'web' ? t('save.download') : t('save.share'),
        clip.share,
        {
          mode: 'filled',
          busy: clip.isSharing,
        },
      ),
    ];
  }
  return [
    button(t('common.cancel'), onClose),
    button(t('save.clip'), onSave, {mode: 'filled', disabled: !canSave}),
  ];
};

/** `draft` is null while it is closed. `onSeek` has the video show an end that was moved. */
export const ClipModal = ({session, draft: openDraft, onSeek, onClose}) => {
  const draft = useLastShown(openDraft);
  const clip = useClipSave(session);
  const [edits, setEdits] = useState(null);
  const edited = edits?.of === draft ? edits : {...draft, of: draft};
  usePreview(openDraft && edited.previewTime, onSeek);
  if (!draft) {
    return null;
  }

  const {zone, cameras, rows, reach, channel, range} = edited;
  const camera = cameras.find(({number}) => number === channel);
  const lengthMs = range.endMs - range.startMs;
  const gapMs = unrecordedMs(rows.get(channel), range);
  const recordedMs = lengthMs - gapMs;
  const finished = clip.progress ? null : clip.saved;

  const edit = change => {
    clip.cancel();
    setEdits({...edited, ...change});
  };
  const moveEnd = (moved, end) =>
    edit({range: moved, previewTime: Math.min(moved[end], moved.endMs - 1)});
  const close = () => {
    clip.discard();
    onClose();
  };
  // A stray tap must not end a save, or lose a part that has yet to be shared.
  const dismiss = () => clip.progress || clip.saved?.failure || close();

  // It stays open under the share sheet, which iOS would take away with it. Text
  // that comes and goes lies above the keys, so that none moves under a finger.
  return (
    // The ends are chosen by the picture behind it.
    <SheetModal
      visible={openDraft !== null}
      backdropOpacity={0}
      onClose={dismiss}>
      <View style={styles.stack}>
        <ClipHeading lengthMs={finished ? finished.seconds * 1000 : lengthMs} />
        {clip.progress && <ClipProgress {...clip.progress} />}
        {finished && <SavedClip zone={zone} saved={finished} />}
        {gapMs > 0 && <ClipGaps gapMs={gapMs} isEmpty={recordedMs === 0} />}
        {clip.failure && <ClipFailure failure={clip.failure} />}
        {!clip.progress && !finished && (
          <>
            <ClipCamera
              camera={camera}
              cameras={cameras}
              onChoose={({number}) => edit({channel: number})}
            />
            <ClipEnds
              zone={zone}
              range={range}
              reach={reach}
              onMove={moveEnd}
            />
          </>
        )}
        <View style={styles.buttons}>
          <ClipButtons
            clip={clip}
            canSave={recordedMs > 0}
            onSave={() => clip.save({camera, zone, range, recordedMs})}
            onClose={close}
          />
        </View>
      </View>
    </SheetModal>
  );
};

const styles = StyleSheet.create({
  stack: {gap: 10},
  buttons: {flexDirection: 'row', gap: 8, marginTop: 4},
  button: {flex: 1, paddingHorizontal: 8},
});
