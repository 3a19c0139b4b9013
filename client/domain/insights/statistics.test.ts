import { computeCorrelationPValue } from './statistics';

// The expected values are from SciPy's t distribution.
test.each([
  [0.2, 10, 0.5796],
  [0.63, 10, 0.0509],
  [0.64, 10, 0.0462],
  [0.5, 11, 0.1173],
  [0.44, 20, 0.0522],
  [0.45, 20, 0.0465],
  [0.36, 30, 0.0507],
  [0.37, 30, 0.0442],
  [-0.4, 29, 0.0316],
  [0, 15, 1],
  [1, 15, 0],
])('a correlation of %d over %d pairs has the p-value %d', (correlation, pairCount, expected) => {
  expect(computeCorrelationPValue(correlation, pairCount)).toBeCloseTo(expected, 3);
});
