// Hands a client's trace to the share sheet. The app itself sends it nowhere.
import {Platform} from 'react-native';
import {appVersion} from '../platform/appVersion';
import {playerRuns} from '../platform/players/playerLog';
import {shareText} from '../platform/share';
import {showError} from './ToastHost';

/** `tracing` is the promise of `client.report()`; `notes` are lines to put before it. */
export const shareReport = async (t, tracing, notes = []) => {
  try {
    const text = [
      `DVR Remote Viewer ${appVersion()} on ${Platform.OS} ${Platform.Version}`,
      ...notes,
      ...playerRuns().map(run => `Player: ${JSON.stringify(run)}`),
      await tracing,
    ].join('\n');
    await shareText({name: 'dvr-viewer-report.txt', text});
  } catch {
    showError(t('devices.report.failed'));
  }
};
