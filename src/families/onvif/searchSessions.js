// Runs a search to its last page, and ends it at the device on error or cancel.
import pLimit from 'p-limit';
import {RecorderError} from '../../core/RecorderError.js';
import {
  ignore,
  onAbort,
  throwIfAborted,
  unlessAborted,
} from '../../core/waiting.js';
import {textOf} from '../../net/xml.js';

const SEARCHES_AT_ONCE = 4;
const PAGE_SIZE = 500;
const MAX_RESULTS = 200000;
const EMPTY_PAGE_PAUSE_MS = 100;
const NO_PROGRESS_MS = 30000;

const unusable = (asked, got) =>
  new RecorderError('badReply', `The recorder's search gave ${got}`, {
    asked,
    got,
  });

export const createSearchSessions = ({timers}, soap) => {
  const limit = pLimit(SEARCHES_AT_ONCE);
  const running = new Map();
  let pageSize = {'tse:MaxResults': PAGE_SIZE};

  const askPage = async (token, page, signal) => {
    const ask = size =>
      soap.call(
        page,
        {'tse:SearchToken': token, ...size, 'tse:WaitTime': 'PT2S'},
        {signal},
      );
    const tried = pageSize;
    return ask(tried).catch(async error => {
      if (!tried || error.code !== 'unsupported') {
        throw error;
      }
      const response = await ask(null);
      pageSize = null;
      return response;
    });
  };

  const readPages = async (token, {page, read}, signal) => {
    const results = [];
    let lastPage = null;
    let progressAt = timers.steadyNow();
    for (;;) {
      const {ResultList: list} = await askPage(token, page, signal);
      const state = textOf(list?.SearchState);
      const found = state ? read(list) : [];
      found.forEach(result => results.push(result));
      if (state === 'Completed') {
        return results;
      }
      const thisPage = JSON.stringify(found);
      const isRepeated = found.length > 0 && thisPage === lastPage;
      if (!state || isRepeated || results.length > MAX_RESULTS) {
        throw unusable(
          page,
          state ? 'pages that do not end' : 'no search state',
        );
      }
      lastPage = thisPage;
      if (found.length > 0) {
        progressAt = timers.steadyNow();
      } else if (timers.steadyNow() - progressAt > NO_PROGRESS_MS) {
        throw unusable(page, 'a search that does not end');
      } else {
        await timers.sleep(EMPTY_PAGE_PAUSE_MS, signal);
      }
    }
  };

  const searchOnce = async (search, signal) => {
    throwIfAborted(signal);
    const [operation, content] = search.start;
    // Never aborted: without its reply there would be no token to end the search by.
    const {SearchToken} = await soap.call(operation, {
      ...content,
      'tse:KeepAliveTime': 'PT10S',
    });
    const token = textOf(SearchToken);
    if (!token) {
      throw unusable(operation, 'no token');
    }
    try {
      return await readPages(token, search, signal);
    } catch (error) {
      // One that cannot be ended runs out in ten seconds.
      await soap
        .call('tse:EndSearch', {'tse:SearchToken': token}, {urgent: true})
        .catch(ignore);
      throw error;
    }
  };

  /** A device that refuses a second search gets them one at a time from then on. */
  const searchInTurn = (search, signal) => {
    const attempt = () => searchOnce(search, signal);
    return limit(attempt).catch(error => {
      if (error.code !== 'busy') {
        throw error;
      }
      limit.concurrency = 1;
      return limit(attempt);
    });
  };

  /** `search` is `{start: [operation, content], page: operation, read(resultList)}`. */
  const run = (search, signal) => {
    const controller = new AbortController();
    const stopListening = onAbort(signal, () => controller.abort());
    const results = searchInTurn(search, controller.signal);
    const forget = () => {
      stopListening();
      running.delete(controller);
    };
    running.set(controller, results.then(forget, forget));
    return unlessAborted(results, controller.signal);
  };

  const close = () => {
    running.forEach((_, controller) => controller.abort());
    return Promise.all(running.values());
  };

  return {run, close};
};
