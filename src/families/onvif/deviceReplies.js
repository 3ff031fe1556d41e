// What the device service says: who it is, and where the other services are.
import {splitUrl} from '../../net/messages.js';
import {asList, textOf} from '../../net/xml.js';
import {isTrue} from '../shared/keyValues.js';
import {SERVICE_NAMESPACES} from './envelope.js';

const pathsOf = addresses =>
  Object.fromEntries(
    Object.entries(addresses)
      .map(([prefix, address]) => [prefix, textOf(address)?.split(/\s/)[0]])
      .filter(([, address]) => address)
      .map(([prefix, address]) => [prefix, splitUrl(address).path]),
  );

/** `{paths, relayCount, playsInReverse, webSocketPath?}`; of each address only the path is kept. */
export const readServices = ({Service}) => {
  const find = prefix =>
    asList(Service).find(
      ({Namespace}) =>
        textOf(Namespace)?.toLowerCase() ===
        SERVICE_NAMESPACES[prefix].toLowerCase(),
    );
  const abilities = prefix => find(prefix)?.Capabilities?.Capabilities;
  return {
    paths: pathsOf(
      Object.fromEntries(
        Object.keys(SERVICE_NAMESPACES).map(key => [key, find(key)?.XAddr]),
      ),
    ),
    relayCount: Number(abilities('tmd')?.['@RelayOutputs']) || 0,
    playsInReverse: isTrue(abilities('trp')?.['@ReversePlayback']),
    ...pathsOf({
      webSocketPath:
        abilities('tr2')?.StreamingCapabilities?.['@RTSPWebSocketUri'],
    }),
  };
};

/** The first two of those, from the older call. */
export const readCapabilities = ({Capabilities: all = {}}) => {
  const {DeviceIO, Recording, Search, Replay} = all.Extension ?? {};
  return {
    paths: pathsOf({
      trt: all.Media?.XAddr,
      tptz: all.PTZ?.XAddr,
      tev: all.Events?.XAddr,
      tmd: DeviceIO?.XAddr,
      trc: Recording?.XAddr,
      tse: Search?.XAddr,
      trp: Replay?.XAddr,
    }),
    relayCount:
      Number(DeviceIO?.RelayOutputs ?? all.Device?.IO?.RelayOutputs) || 0,
  };
};

export const readIdentity = ({Model, Manufacturer, SerialNumber}) => ({
  model: textOf(Model) || textOf(Manufacturer) || null,
  serialNumber: textOf(SerialNumber) || null,
});
