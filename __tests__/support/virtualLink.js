// A link in virtual time, whose flows share its rate evenly, as TCP connections do.

export const TICK_MS = 20;

/** `link` is `{bitsPerSecond, isStalled}`, and may change at any time. */
export const createVirtualLink = (timers, link) => {
  const flows = new Set();

  const carry = (flow, bytes) => {
    while (flow.queue.length > 0 && flows.has(flow) && bytes > 0) {
      const [head] = flow.queue;
      const taken = Math.min(head.bytes, bytes);
      head.bytes -= taken;
      bytes -= taken;
      flow.onBytes?.(taken);
      if (head.bytes === 0) {
        flow.queue.shift().onArrival();
      }
    }
    return bytes;
  };

  const stop = timers.every(TICK_MS, () => {
    flows.forEach(flow => flow.produce?.());
    let spare = link.isStalled ? 0 : (link.bitsPerSecond * TICK_MS) / 8000;
    for (;;) {
      const busy = [...flows].filter(({queue}) => queue.length > 0);
      if (busy.length === 0 || spare < 1) {
        return;
      }
      const share = spare / busy.length;
      spare = busy.reduce((left, flow) => left + carry(flow, share), 0);
    }
  });

  /** `produce()` is called at each tick, to `send` whatever has become due. */
  const openFlow = (produce, onBytes) => {
    const flow = {queue: [], produce, onBytes};
    flows.add(flow);
    return {
      send: (bytes, onArrival) => flow.queue.push({bytes, onArrival}),
      close: () => flows.delete(flow),
    };
  };

  return {openFlow, stop};
};
