import { SERVER_TIME_HEADER } from '@domain/api/types';
import { dropRequest, flushPromises, timeOutRequest } from '../support/network';

const MAX_LATENCY_MS = 200;

/** Holds every request until the simulation decides what happens to it. */
export function createFaultyNetwork({ random, time, countEvent }) {
  let pendingRequests = [];
  const delayedDeliveries = [];

  /** The response reports simulated time, so that a seed replays exactly. */
  async function callServer({ forward }) {
    time.nowMs += random.pickInteger(MAX_LATENCY_MS);
    const response = await forward();
    response.headers[SERVER_TIME_HEADER] = String(time.nowMs);
    time.nowMs += random.pickInteger(MAX_LATENCY_MS);
    countEvent(`status ${response.status}`);
    return response;
  }

  const outcomes = {
    async deliverRequest(request) {
      request.respond(await callServer(request));
    },
    dropRequest(request) {
      request.respond(dropRequest());
    },
    async dropResponse(request) {
      await callServer(request);
      request.respond(timeOutRequest());
    },
    async repeatRequest(request) {
      request.respond(await callServer(request));
      delayedDeliveries.push(() => callServer(request));
    },
    delayRequest(request) {
      request.respond(timeOutRequest());
      delayedDeliveries.push(() => callServer(request));
    },
    async delayResponse(request) {
      const response = await callServer(request);
      delayedDeliveries.push(() => request.respond(response));
    },
  };
  const outcomeWeights = {
    deliverRequest: 12,
    dropRequest: 1,
    dropResponse: 1,
    repeatRequest: 1,
    delayRequest: 1,
    delayResponse: 2,
  };

  async function processRequests(phone, maxCount, pickOutcome) {
    for (let count = 0; count < maxCount; count++) {
      await flushPromises();
      const request = pendingRequests.find(({ sender }) => sender === phone);
      if (!request) {
        return;
      }
      pendingRequests = pendingRequests.filter(other => other !== request);
      const outcomeName = pickOutcome();
      countEvent(outcomeName);
      await outcomes[outcomeName](request);
    }
  }

  return {
    connectPhone(phone) {
      phone.intercept = (_request, forward) =>
        new Promise(respond =>
          pendingRequests.push({ sender: phone, forward, respond }),
        );
    },
    deliverWithFaults: (phone, maxCount) =>
      processRequests(phone, maxCount, () =>
        random.pickWeighted(outcomeWeights),
      ),
    deliverWithoutFaults: phone =>
      processRequests(phone, Infinity, () => 'deliverRequest'),
    /** Delivers delayed requests and responses in random order. */
    async deliverDelayed(maxCount) {
      for (
        let count = 0;
        count < maxCount && delayedDeliveries.length > 0;
        count++
      ) {
        const index = random.pickInteger(delayedDeliveries.length);
        const [deliver] = delayedDeliveries.splice(index, 1);
        await deliver();
      }
    },
  };
}
