import { describe, expect, it } from 'vitest';
import {
  convertDaysToAmount,
  createAmount,
  hasTooManyDecimals,
  rescaleAmount,
  serializeAmount,
  subtractAmount,
  sumAmounts,
  sumAsDays,
} from '#src/domain/amounts.js';
import { formatAmount } from './builders.js';

const buildAmount = (days, hours = 0, dayHours = 8) =>
  createAmount(days * 2, hours * 3600, dayHours * 3600);
const formatResult = (amount) => formatAmount(serializeAmount(amount));

describe('convertDaysToAmount', () => {
  it.each([
    [12.5, 8, '12.5 d'],
    [12.375, 8, '12 d / 3 h'],
    [12.75, 8, '12 d / 6 h'],
    [0.333, 8, '0 d / 2 h 40 min'],
    [1.1, 7.75, '1 d / 0 h 47 min'],
    [0.999, 0.5, '1 d'],
  ])('reads %d days at %d hours as %s', (days, dayHours, expected) => {
    expect(formatResult(convertDaysToAmount(days, dayHours * 3600))).toBe(expected);
  });
});

describe('hasTooManyDecimals', () => {
  it.each([0, 0.07, 1.005, 364.999])('accepts %d', (days) => {
    expect(hasTooManyDecimals(days)).toBe(false);
  });

  it.each([0.0001, 12.3755])('rejects %d', (days) => {
    expect(hasTooManyDecimals(days)).toBe(true);
  });
});

describe('subtractAmount', () => {
  it('borrows a whole day for time', () => {
    expect(formatResult(subtractAmount(buildAmount(10), buildAmount(0, 3)))).toBe('9 d / 5 h');
  });

  it('keeps a half day when it borrows', () => {
    expect(formatResult(subtractAmount(buildAmount(8.5), buildAmount(0, 3)))).toBe('7.5 d / 5 h');
  });

  it('takes time from a last half day', () => {
    expect(formatResult(subtractAmount(buildAmount(0.5), buildAmount(0, 3)))).toBe('0 d / 1 h');
  });

  it('pays a half day from time', () => {
    expect(formatResult(subtractAmount(buildAmount(0, 5), buildAmount(0.5)))).toBe('0 d / 1 h');
  });
});

describe('sums', () => {
  it('carries a full day of time into days', () => {
    expect(formatResult(sumAmounts([buildAmount(1.5, 5), buildAmount(2, 6)]))).toBe('4.5 d / 3 h');
  });

  it('does not turn time into a half day', () => {
    expect(formatResult(sumAmounts([buildAmount(0, 3), buildAmount(0, 2)]))).toBe('0 d / 5 h');
  });

  it('scales time of another day length without rounding up', () => {
    expect(formatResult(sumAmounts([buildAmount(0, 3)], 4 * 3600))).toBe('0 d / 1 h 30 min');
  });

  it('makes seven sevenths exactly one day of another length', () => {
    expect(formatResult(sumAmounts(Array(7).fill(buildAmount(0, 1, 7)), 8 * 3600))).toBe('1 d');
  });

  it('makes nine ninths exactly one decimal day', () => {
    expect(sumAsDays(Array(9).fill(buildAmount(0, 1, 9)))).toBe(1);
  });

  it('converts each amount to decimal days at its own day length', () => {
    expect(sumAsDays([buildAmount(0, 3, 8), buildAmount(0, 3, 6)])).toBe(0.875);
  });
});

describe('rescaleAmount', () => {
  it('keeps days and rounds scaled time up to the hour', () => {
    expect(formatResult(rescaleAmount(buildAmount(3, 3), 4 * 3600))).toBe('3 d / 2 h');
  });

  it('does not round time that scales to whole hours', () => {
    expect(formatResult(rescaleAmount(buildAmount(3.5, 4), 6 * 3600))).toBe('3.5 d / 3 h');
  });

  it('makes exactly one day of time that rounds past the new day length', () => {
    expect(formatResult(rescaleAmount(buildAmount(3, 7), 3.5 * 3600))).toBe('4 d');
  });
});

describe('serializeAmount', () => {
  it('rounds down to the minute', () => {
    const amount = subtractAmount(buildAmount(0.5, 0, 7.75), buildAmount(0, 3, 7.75));
    expect(serializeAmount(amount)).toEqual({ days: 0, hours: 0, minutes: 52 });
  });
});
