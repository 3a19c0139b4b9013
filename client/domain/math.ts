/** Absorbs floating-point error, so that a sum that is exactly x.5 on paper rounds up. */
const ROUNDING_TOLERANCE = 1e-9;

export function roundHalfUp(value: number, decimalCount = 0): number {
  const scale = 10 ** decimalCount;
  return Math.floor(value * scale + 0.5 + ROUNDING_TOLERANCE) / scale;
}

export function roundToStep(value: number, step: number): number {
  return roundHalfUp(value / step) * step;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** The remainder of `value / divisor`, which is never negative for a positive `divisor`. */
export function computeModulo(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

/** The option at `index`, counting around `options` as often as needed. */
export function selectCyclically<Option>(options: Option[], index: number): Option {
  const option = options[computeModulo(index, options.length)];
  if (option === undefined) throw new RangeError('options must not be empty.');
  return option;
}
