import { runSteps, scaleProgress, visitInSteps } from './steps';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Four units of work that take 6 ms each. */
function createSlowSteps() {
  return visitInSteps([6, 6, 6, 6], (durationMs) => jest.advanceTimersByTime(durationMs));
}

test('runSteps yields to the UI after each time slice', async () => {
  const yieldToUi = jest.fn(async () => {});
  await runSteps(createSlowSteps(), { yieldToUi });
  expect(yieldToUi).toHaveBeenCalledTimes(2);
});

test('scaleProgress maps progress onto its range', () => {
  expect([...scaleProgress(createSlowSteps(), 0.5, 1)]).toEqual([0.625, 0.75, 0.875, 1]);
});

test('runSteps reports progress at each yield and at the end', async () => {
  const onProgress = jest.fn();
  await runSteps(scaleProgress(createSlowSteps(), 0, 0.5), {
    yieldToUi: async () => {},
    onProgress,
  });
  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 1]);
});
