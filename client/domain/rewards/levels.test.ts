import { computeLevelProgress, computeLevelXpGain } from './levels';

test.each([
  [99, 1],
  [100, 2],
  [300, 3],
  [600, 4],
  [999, 4],
  [1000, 5],
  [1500, 6],
])('%d XP are level %d', (levelXp, expectedLevel) => {
  expect(computeLevelProgress(levelXp, 'premium').level).toBe(expectedLevel);
});

test.each([
  ['free', 900, 25],
  ['free', 990, 10],
  ['free', 1000, 0],
  ['free', 2200, 0],
  ['premium', 1000, 25],
])('on the %s plan at %d XP, %d of 25 XP count toward levels', (plan, levelXp, expectedGain) => {
  expect(computeLevelXpGain(25, levelXp, plan)).toBe(expectedGain);
});
