// qr: a code that fills in the app's Device Form. It holds no password.
import {InvalidArgumentError} from 'commander';
import {parseName} from '../../src/devices/names.js';
import {writeQrPayload} from '../../src/devices/qrPayload.js';
import {MAX_CHANNELS, RULES} from '../../src/devices/rules.js';
import {readDevice, withDeviceOptions} from './deviceOptions.js';
import {countUpTo} from './optionValues.js';
import {printJson, printProgress} from './output.js';

const PIXELS_A_MODULE = 8;

const deviceName = text => {
  const name = parseName(text);
  if (!name) {
    throw new InvalidArgumentError(`It ${RULES.name}.`);
  }
  return name;
};

export const NAME_OPTION = [
  '--name <name>',
  'the name that the code gives the device on a phone',
  deviceName,
];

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
    .option(...NAME_OPTION)
    .option(
      '--channels <count>',
      'for rtsp, how many channels it has',
      countUpTo(MAX_CHANNELS),
    )
    .option('--out <file>', 'save it as a PNG')
    .action(({name, channels: channelCount, out, ...options}) =>
      printQrCode({...readDevice(options), name, channelCount}, out),
    );
