// qr: a code that fills in the app's Device Form. It holds no password.
import {writeQrPayload} from '../../src/devices/qrPayload.js';
import {readDevice, withDeviceOptions} from './deviceOptions.js';
import {printJson, printProgress} from './output.js';

const PIXELS_A_MODULE = 8;

/** Draws the code on standard error, or saves it as `out`; prints its JSON. */
export const printQrCode = async (device, out) => {
  const {default: qrCode} = await import('qrcode');
  const payload = writeQrPayload(device);
  if (out) {
    await qrCode.toFile(out, payload, {type: 'png', scale: PIXELS_A_MODULE});
  } else {
    printProgress(
      await qrCode.toString(payload, {type: 'terminal', small: true}),
    );
  }
  printJson(JSON.parse(payload));
};

export const addQrCommand = program =>
  withDeviceOptions(program.command('qr'))
    .description('print a QR code for a phone to scan')
    .option('--out <file>', 'save it as a PNG')
    .action(options => printQrCode(readDevice(options), options.out));
