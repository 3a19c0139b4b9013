import { parseRefusalReason } from './callables';

test.each(['nightLocked', 'accountDeleted'])('reads the refusal reason %s', (reason) => {
  const error = Object.assign(new Error('Refused'), { details: { reason } });
  expect(parseRefusalReason('submitScore', error)).toBe(reason);
});

test.each([new TypeError('Network request failed'), { details: { reason: 'ownBattle' } }, null])(
  '%p is not a refusal of submitScore',
  (error) => {
    expect(parseRefusalReason('submitScore', error)).toBeNull();
  },
);
