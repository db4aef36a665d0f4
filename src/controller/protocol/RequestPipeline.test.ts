import { installVirtualClock, runUntilSettled } from '../../../test/support/virtualClock';
import { ControllerError } from '../controllerError';
import { encodeFrame, FrameParser, type Frame } from './frame';
import { RequestPipeline } from './RequestPipeline';

installVirtualClock();

function createPipeline(maxRequestsInFlight = 8) {
  const parser = new FrameParser();
  const sentFrames: Frame[] = [];
  const pipeline = new RequestPipeline(async packet => {
    sentFrames.push(...parser.parsePacket(packet));
  });
  pipeline.setLimits(20, maxRequestsInFlight);

  /** `outcome` becomes the first byte of the response, or the error code. */
  async function startRequest(signal?: AbortSignal) {
    const request: { outcome?: number | string } = {};
    pipeline.sendRequest({ name: 'writeBlock', signal }).then(
      payload => (request.outcome = payload[0]),
      error => (request.outcome = error.code)
    );
    await jest.advanceTimersByTimeAsync(0);
    return request;
  }

  async function respondToFrame(frame: Frame, value: number) {
    pipeline.receivePacket(
      encodeFrame({ ...frame, opcode: frame.opcode + 0x80, payload: Uint8Array.of(value) })
    );
    await jest.advanceTimersByTimeAsync(0);
  }

  return { pipeline, sentFrames, startRequest, respondToFrame };
}

test('sends no more requests than the in-flight limit', async () => {
  const { sentFrames, startRequest } = createPipeline(2);

  await Promise.all([startRequest(), startRequest(), startRequest()]);

  expect(sentFrames).toHaveLength(2);
});

test('matches responses that arrive out of order', async () => {
  const { sentFrames, startRequest, respondToFrame } = createPipeline();
  const requests = [await startRequest(), await startRequest()];

  await respondToFrame(sentFrames[1], 22);
  await respondToFrame(sentFrames[0], 11);

  expect(requests).toEqual([{ outcome: 11 }, { outcome: 22 }]);
});

test('rejects with TIMEOUT after one retry', async () => {
  const { pipeline, sentFrames } = createPipeline();

  await expect(runUntilSettled(pipeline.sendRequest({ name: 'writeBlock' }))).rejects.toMatchObject(
    { code: 'TIMEOUT' }
  );

  expect(sentFrames).toHaveLength(2);
});

test('a late acknowledgement of one block never completes the next', async () => {
  const { sentFrames, startRequest, respondToFrame } = createPipeline(1);
  await startRequest();
  await jest.advanceTimersByTimeAsync(3000);
  await respondToFrame(sentFrames[1], 0);
  const nextRequest = await startRequest();

  await respondToFrame(sentFrames[0], 0);

  expect(nextRequest.outcome).toBeUndefined();
});

test('an echo of the request is not taken for its response', async () => {
  const { pipeline, sentFrames, startRequest } = createPipeline();
  const request = await startRequest();

  pipeline.receivePacket(encodeFrame(sentFrames[0]));
  await jest.advanceTimersByTimeAsync(0);

  expect(request).not.toHaveProperty('outcome');
});

test('a pending sequence number is skipped when the numbers wrap around', async () => {
  const { sentFrames, startRequest, respondToFrame } = createPipeline();
  await startRequest();

  for (let count = 0; count < 256; count++) {
    await startRequest();
    await respondToFrame(sentFrames.at(-1)!, 0);
  }

  expect(sentFrames.filter(frame => frame.sequence === sentFrames[0].sequence)).toHaveLength(1);
});

test('a queued request is not sent after its signal aborts', async () => {
  const { sentFrames, startRequest, respondToFrame } = createPipeline(1);
  const abortController = new AbortController();
  await startRequest();
  await startRequest(abortController.signal);

  abortController.abort();
  await respondToFrame(sentFrames[0], 0);

  expect(sentFrames).toHaveLength(1);
});

test('close rejects pending and queued requests', async () => {
  const { pipeline, startRequest } = createPipeline(1);
  const requests = [await startRequest(), await startRequest()];

  pipeline.close(new ControllerError('DISCONNECTED', 'Closed by the test'));
  await jest.advanceTimersByTimeAsync(0);

  expect(requests).toEqual([{ outcome: 'DISCONNECTED' }, { outcome: 'DISCONNECTED' }]);
});
