import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from '../../input/parse';
import { alertRuleSchema, breachOf, safeRange, type AlertRule } from '../alertRules';
import { followEpisode, type Episode } from '../episodes';

type Seen = [time: string, value: number, sensor?: string];

/** The times of the readings that raise an alert, with a safe range of 4 to 12. */
function alertsOf(...readings: Seen[]): string[] {
  let known: Episode | undefined;
  return readings.flatMap(([time, value, sensor_id = null]) => {
    const side = breachOf({ min: 4, max: 12 }, value)?.side ?? null;
    const { episode, alert } = followEpisode(known, { side, at: `2026-03-01T${time}:00.000Z`, sensor_id });
    known = episode;
    return alert ? [time] : [];
  });
}

test('an episode alerts once, and again after the value was back in range', () => {
  assert.deepEqual(alertsOf(['01:00', 6], ['02:00', 3.1], ['02:10', 2], ['03:00', 4], ['04:00', 3.9]), [
    '02:00',
    '04:00',
  ]);
});

test('an episode that goes on alerts every 6 hours', () => {
  assert.deepEqual(alertsOf(['01:00', 3], ['06:59', 3], ['07:00', 3], ['12:00', 3], ['13:30', 3]), [
    '01:00',
    '07:00',
    '13:30',
  ]);
});

test('a swing from too low to too high is a new episode', () => {
  assert.deepEqual(alertsOf(['05:00', 3], ['09:00', 13]), ['05:00', '09:00']);
});

test('a late good reading does not end an episode', () => {
  assert.deepEqual(alertsOf(['05:00', 3], ['04:00', 7], ['05:10', 3]), ['05:00']);
});

test('late bad readings alert once, unless they belong to an episode that was told', () => {
  assert.deepEqual(alertsOf(['09:00', 7], ['05:00', 3], ['05:30', 2]), ['05:00']);
  assert.deepEqual(alertsOf(['05:00', 3], ['06:00', 7], ['05:30', 2]), ['05:00']);
  assert.deepEqual(alertsOf(['05:00', 3], ['06:00', 7], ['08:01', 7], ['08:00', 2]), ['05:00', '08:00']);
});

test('two probes that disagree do not alert in turns', () => {
  const turns: Seen[] = [
    ['01:00', 3, 'bottom'],
    ['01:01', 7, 'top'],
    ['01:02', 3, 'bottom'],
  ];
  assert.deepEqual(alertsOf(...turns), ['01:00']);
  assert.deepEqual(alertsOf(...turns, ['01:03', 7, 'bottom'], ['01:04', 3, 'top']), ['01:00', '01:04']);
});

test('nor do a probe that reads too low and one that reads too high, and the low is always told', () => {
  const turns = [0, 1, 2, 3, 4].map((n): Seen => (n % 2 ? [`01:0${n}`, 3, 'bottom'] : [`01:0${n}`, 13, 'top']));
  assert.deepEqual(alertsOf(...turns), ['01:00', '01:01']);
  assert.deepEqual(alertsOf(...turns, ['07:01', 13, 'top']), ['01:00', '01:01', '07:01']);
});

test('several rules on a parameter give the tightest range, and a limit of 0 counts', () => {
  const rule = (param: string, min: number | null, max: number | null, active = true) =>
    ({ param, min, max, active }) as AlertRule;
  const rules = [rule('temp_c', 0, 34), rule('temp_c', null, 30), rule('temp_c', 20, null, false), rule('ph', 6, 9)];
  assert.deepEqual(safeRange(rules, 'temp_c'), { min: 0, max: 30 });
  assert.deepEqual(breachOf({ min: 0, max: 30 }, -1), { side: 'low', limit: 0 });
});

test('a rule needs a limit, possible for its parameter and in order', () => {
  assert.deepEqual(parse(alertRuleSchema, { param: 'nh3_mgl', min: null, max: 0 }), {
    param: 'nh3_mgl',
    max: 0,
    active: true,
  });
  assert.throws(() => parse(alertRuleSchema, { param: 'ph' }), /min must have at least one value/);
  assert.throws(() => parse(alertRuleSchema, { param: 'ph', max: 85 }), /max must be at most 14/);
  assert.throws(() => parse(alertRuleSchema, { param: 'ph', min: '6' }), /min must be a number/);
  assert.throws(() => parse(alertRuleSchema, { param: 'ph', min: 9, max: 6 }), /max must be more than 9/);
  assert.throws(() => parse(alertRuleSchema, { param: 'salt', min: 1 }), /param must be one of/);
});
