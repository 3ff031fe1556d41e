// The shapes that the engine's parts hand one another. An instant is epoch
// milliseconds by the recorder's own clock. Null means unknown, never none.

/**
 * @typedef {object} VideoFrame One whole picture.
 * @property {'video'} kind
 * @property {'h264' | 'h265'} codec
 * @property {Uint8Array[]} nals A key frame's include its parameter sets.
 * @property {boolean} key Whether decoding can start here. A GOP runs from one to the next.
 * @property {number} timeMs When to show it, on the stream's own timeline.
 * @property {number} [recordedAt] In playback, the instant at which it was taken.
 * @property {boolean} [isHidden] For a player: only to be decoded, since later frames build on it.
 *
 * @typedef {object} AudioFrame
 * @property {'audio'} kind
 * @property {Uint8Array} data
 * @property {number} timeMs
 * @property {number} [recordedAt]
 *
 * @typedef {VideoFrame | AudioFrame} Frame
 *
 * @typedef {object} AudioFormat
 * @property {string} codec `aac`, or one that `media/codecs/pcm.js` decodes.
 * @property {number} sampleRate
 * @property {number} channels
 * @property {Uint8Array} [config] AAC's AudioSpecificConfig.
 * @property {number} [bitsPerCode] G.726's, from 2 to 5.
 */

/**
 * @typedef {object} Source One open stream of frames from a recorder.
 * @property {AudioFormat | null} audio
 * @property {Function} pause Stops reading, so that the recorder holds the rest back.
 * @property {Function} resume
 * @property {(options?: {isUrgent}) => Promise} close Resolves once the recorder's slot is
 *   free. `isUrgent`: the link is full, so what is still on its way must not be read.
 * @property {() => boolean} [hasHeardVideo] True also before the first key frame.
 * @property {('timeEstimated' | 'cameraAssumed' | 'hourAmbiguous' | 'mainUnplayable')[]} [notices]
 *   What the user must be told of its footage. Estimated times run up to a GOP late.
 *
 * @typedef {object} Sink Where a source delivers.
 * @property {(frame: Frame) => void} frame
 * @property {(picture: {timeMs, nals}) => void} [skipped] A picture dropped for want of a key frame.
 * @property {(error?: Error) => void} end At most once. Without an error, the recorder marked the end.
 */

/**
 * @typedef {object} Segment One recording, as the recorder lists it.
 * @property {number} startMs
 * @property {number} endMs
 * @property {'normal' | 'event'} kind
 * @property {*} [file] Whatever the driver needs to open it.
 * @property {number} [timeline] Setting a clock back can start another. One source never crosses two.
 */

/**
 * @typedef {object} Socket An event emitter, with `data` (a Uint8Array) and `close`.
 * @property {(bytes: Uint8Array) => boolean} write False asks the writer to wait for `drain`.
 * @property {Function} pause
 * @property {Function} resume
 * @property {Function} end
 * @property {Function} destroy
 * @property {boolean} [encrypted]
 * @property {string} [peerKey] The fingerprint of the other end's TLS key, which differs by host.
 * @property {{modulus: string, exponent: string}} [rsaKey] That key if it is RSA, the same on every host.
 *
 * @typedef {object} Route The way to one recorder, by address or through a tunnel.
 * @property {string} kind
 * @property {(service: 'control' | 'stream' | 'media', options: {reportedPort?: number, signal?: AbortSignal}) => Promise<Socket>} dial
 *   'media' is a family's own extra port.
 * @property {Promise} [lost] Resolves if the route breaks.
 * @property {(serialNumber: string) => void} [checkSerial] Throws if it led to another recorder.
 * @property {Function} close
 *
 * @typedef {object} Trust What earlier logins showed, and what the user agreed to.
 * @property {string} [serialNumber]
 * @property {string} [peerKey]
 * @property {boolean} [usedDigest]
 * @property {boolean} [allowBasic] The user agreed to a login that can be read or replayed.
 * @property {{host: string, port: number}} [localAddress] Where a serial number was found.
 */

/**
 * @typedef {object} Channel
 * @property {number} number The recorder's own, from 1.
 * @property {string | null} name
 * @property {boolean | null} ptz
 *
 * @typedef {object} Facts What a driver learns of its recorder.
 * @property {string} model
 * @property {string} serialNumber
 * @property {string} [longSerial] Where the label shows only a part of the serial number.
 * @property {Channel[]} channels
 * @property {{zone: object, skewMs: number} | null} clock See `recorderClock.js`.
 * @property {number | null} alarmOutputCount
 * @property {number[]} [alarmOutputChannels] Where the outputs are cameras' sirens, each one's channel.
 * @property {boolean} supportsReverse
 * @property {boolean} [supportsPlayback]
 * @property {boolean} [isIncomplete] A list of channels or names is still unknown, so `describe` is asked again.
 *
 * @typedef {object} Info The facts as the screens get them, with `clock` spread out, and:
 * @property {number} hiddenChannelCount Those past the first 64.
 * @property {boolean} isDescribed False until the slower facts have been asked for once.
 * @property {string} route The route's kind.
 * @property {boolean} encrypted
 * @property {Trust} trust
 */

/**
 * @typedef {object} DriverContext What a family's `createDriver` is handed.
 * @property {object} device
 * @property {string} hostName
 * @property {string} authority
 * @property {Route['dial']} dial
 * @property {Function} [dialAhead] Starts on the next stream's socket, while its address is asked for.
 * @property {{userId: string, password: string}} login
 * @property {object} loginGuard Whatever carries the password passes it; see `loginGuard.js`.
 * @property {object} memory Kept for this recorder from one login to the next.
 * @property {Trust} trust
 * @property {import('./timers.js').Timers} timers
 *
 * @typedef {object} LiveRequest
 * @property {number} channel
 * @property {'main' | 'sub'} stream
 * @property {boolean} audio
 * @property {AbortSignal} signal
 *
 * @typedef {object} PlaybackRequest A live request's fields, and:
 * @property {Segment} segment
 * @property {number} fromMs
 * @property {number} untilMs
 * @property {number} speed
 * @property {boolean} reverse
 * @property {boolean} [unpaced] As fast as the recorder can send.
 * @property {boolean} [keyFramesOnly]
 *
 * @typedef {object} Driver Only what is particular to one family.
 * @property {(options: {signal, isSearchWaiting, isLiveWaiting}) => Promise<Facts>} connect Costs one login.
 *   While `isSearchWaiting()`, it may start what a search needs and leave names to `describe`.
 *   While `isLiveWaiting()`, it may leave the clock too.
 * @property {(options: {signal}) => Promise<Partial<Facts>>} [describe] Slower facts, while tiles already open.
 *   It is repeated while any is unknown, and then asks only for those.
 * @property {(request: LiveRequest, sink: Sink) => Promise<Source>} openLive
 * @property {Driver['openLive']} [openLiveOnWebPort] For when the stream port is closed.
 * @property {(request: {channel, stream}) => Promise} [requestKeyFrame]
 * @property {(request: {channel, small, signal}) => Promise<Uint8Array>} [still] A JPEG.
 * @property {(request: {channel, startMs, endMs, signal, onPage}) => Promise<Segment[]>} [segments]
 *   Every recording that overlaps. It may pass each page of a long list to `onPage`.
 * @property {(request: {channel, month, signal}) => Promise<string[]>} [days]
 *   Without it, dates come from `segments`: a day at a time if `searchesOneDay` is set.
 * @property {(request: {channel, startMs, endMs, signal}) => Promise<Segment[]>} [eventPeriods]
 *   Events inside the recordings, where they need a search of their own. Shown, and never played from.
 * @property {boolean} [searchesOneDay]
 * @property {{speeds: number[], reverseSpeeds: number[], crossesFiles: boolean}} [playback] What the recorder does by itself.
 * @property {(request: PlaybackRequest, sink: Sink) => Promise<Source>} [openPlayback]
 * @property {(request: {channel, pan, tilt, zoom}) => Promise} [ptz] All zero stops.
 * @property {(request: {channel, signal}) => Promise<{id, name: string}[]>} [presets]
 * @property {(request: {channel, id}) => Promise} [goToPreset]
 * @property {() => Promise<(boolean | null)[]>} [readAlarms] Never from an earlier reading.
 * @property {(index: number, on: boolean) => Promise} [setAlarm]
 * @property {() => Promise} close Logs out.
 */
