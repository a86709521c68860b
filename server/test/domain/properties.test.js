import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addYears,
  assignEmploymentIds,
  buildLedger,
  checkEntries,
  findRuleSet,
  getBalance,
  getBalanceBreakdown,
  isValidEventCursor,
  listEntries,
  listEvents,
  listGrants,
  listGrantYears,
} from '#src/domain/index.js';
import {
  assertProperty,
  convertToMinutes,
  dateArbitrary,
  dayEntriesArbitrary,
  fixedDayHistoryArbitrary,
  historyArbitrary,
  termsArbitrary,
} from './arbitraries.js';
import { buildRuleSet, createIdSequence, getRemainingAmount, HOLIDAYS } from './builders.js';

const OPTIONS = { timeout: 60_000 };
const SIGNS = { grant: 1, opening_balance: 1, expiry: -1, entry: -1, carryover: 0, rule_change: 0 };

const listOldestFirst = (ledger) => listEvents(ledger).events.reverse();
const sumMinutes = (amounts) => amounts.reduce((sum, amount) => sum + convertToMinutes(amount), 0);
const findCurrentYear = (ledger) =>
  listGrantYears(ledger).find((year) => year.start_date <= ledger.today);

function readLedgerViews(history, today) {
  const ledger = buildLedger(history, today);
  return [
    getBalanceBreakdown(ledger),
    listEvents(ledger),
    listGrants(ledger),
    listGrantYears(ledger),
  ];
}

function listNumbers(value) {
  if (typeof value === 'number') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(listNumbers) : [];
}

describe('leave is conserved', OPTIONS, () => {
  it('moves the running balance by the covered amount of each event', () => {
    assertProperty([fixedDayHistoryArbitrary, dateArbitrary], (history, today) => {
      let expected = 0;
      for (const event of listOldestFirst(buildLedger(history, today))) {
        const covered = convertToMinutes(event.amount) - convertToMinutes(event.entry?.shortfall);
        expected += SIGNS[event.type] * covered;
        expect(convertToMinutes(event.balance_after)).toBe(expected);
      }
    });
  });

  it('splits every entry into its draws and its shortfall', () => {
    assertProperty([fixedDayHistoryArbitrary, dateArbitrary], (history, today) => {
      const { events } = listEvents(buildLedger(history, today), { types: ['entry'] });
      for (const { entry, amount } of events) {
        const parts = [...entry.draws.map((draw) => draw.amount), entry.shortfall];
        expect(sumMinutes(parts)).toBe(convertToMinutes(amount));
      }
    });
  });

  it('loses no part of a day at a change of day length', () => {
    const convertToDays = ({ halfDays, seconds, daySeconds }) =>
      halfDays / 2 + seconds / daySeconds;
    assertProperty([historyArbitrary, dateArbitrary], (history, today) => {
      let previousDays = 0;
      for (const { type, balanceAfter } of buildLedger(history, today).events) {
        const days = convertToDays(balanceAfter);
        if (type === 'rule_change') expect(days).toBeGreaterThanOrEqual(previousDays);
        previousDays = days;
      }
    });
  });
});

describe('any history', OPTIONS, () => {
  it('has no negative or non-finite figure', () => {
    assertProperty([historyArbitrary, dateArbitrary], (history, today) => {
      const numbers = listNumbers(readLedgerViews(history, today));
      expect(numbers.filter((value) => value < 0 || !Number.isFinite(value))).toEqual([]);
    });
  });

  it('draws only from sources that are valid on the date of the entry', () => {
    assertProperty([historyArbitrary, dateArbitrary], (history, today) => {
      const invalidDraws = listEntries(buildLedger(history, today)).flatMap(({ date, draws }) =>
        draws.filter(({ source }) => date < source.date || date >= source.expires_on),
      );
      expect(invalidDraws).toEqual([]);
    });
  });

  it('gives the same result in any order of insertion', () => {
    const shuffleItems = (items) => fc.shuffledSubarray(items, { minLength: items.length });
    const pairArbitrary = historyArbitrary.chain((history) =>
      fc.tuple(
        fc.constant(history),
        fc.record({
          ruleSets: shuffleItems(history.ruleSets),
          manualGrants: shuffleItems(history.manualGrants),
          entries: shuffleItems(history.entries),
        }),
      ),
    );
    assertProperty([pairArbitrary, dateArbitrary], ([history, shuffled], today) => {
      expect(readLedgerViews(shuffled, today)).toEqual(readLedgerViews(history, today));
    });
  });

  it('is not modified by reading it', () => {
    assertProperty([historyArbitrary, dateArbitrary], (history, today) => {
      const expected = JSON.stringify(history);
      readLedgerViews(history, today);
      expect(JSON.stringify(history)).toBe(expected);
    });
  });

  it('keeps the amount and balance of every event before a new RuleSet', () => {
    const arbitraries = [historyArbitrary, dateArbitrary, termsArbitrary, fc.boolean()];
    assertProperty(arbitraries, (history, date, terms, isJobChange) => {
      const current = findRuleSet(history.ruleSets, date);
      fc.pre(current !== null && current.effective_from !== date);
      const hireDate = isJobChange ? date : current.hire_date;
      const added = buildRuleSet({ ...terms, effective_from: date, hire_date: hireDate });
      const submitted = [...history.ruleSets, added];
      const ruleSets = assignEmploymentIds(history.ruleSets, submitted, createIdSequence('new'));
      const listEarlierEvents = (records) =>
        listOldestFirst(buildLedger(records, date))
          .filter((event) => event.date < date)
          .map((event) => [event.id, event.date, event.amount, event.balance_after]);

      expect(listEarlierEvents({ ...history, ruleSets })).toEqual(listEarlierEvents(history));
    });
  });

  it('gives the same result however far ahead it is replayed', () => {
    assertProperty([historyArbitrary, dateArbitrary], (history, today) => {
      const readLedger = (ledger) => [getBalanceBreakdown(ledger), listGrantYears(ledger)];
      const longerLedger = buildLedger(history, today, addYears(today, 20));
      expect(readLedger(longerLedger)).toEqual(readLedger(buildLedger(history, today)));
    });
  });

  it('gains no shortfall from entries that pass the checks', () => {
    assertProperty([historyArbitrary, dayEntriesArbitrary], (history, dayEntries) => {
      const today = history.ruleSets[0].effective_from;
      const entries = dayEntries.map((entry) => ({ ...entry, confirm_non_working: true }));
      const { refusal, ledger } = checkEntries({ history, today, holidays: HOLIDAYS, entries });
      fc.pre(refusal === null);
      const previousCount = getBalance(buildLedger(history, today)).shortfall_count;
      expect(getBalance(ledger).shortfall_count).toBeLessThanOrEqual(previousCount);
    });
  });

  it('pages through every event exactly once', () => {
    const limitArbitrary = fc.integer({ min: 1, max: 5 });
    assertProperty([historyArbitrary, dateArbitrary, limitArbitrary], (history, today, limit) => {
      const ledger = buildLedger(history, today);
      const pages = [listEvents(ledger, { limit })];
      while (isValidEventCursor(pages.at(-1).next_cursor ?? '')) {
        pages.push(listEvents(ledger, { limit, cursor: pages.at(-1).next_cursor }));
      }
      const expectedIds = new Set(listEvents(ledger).events.map((event) => event.id));
      expect(pages.flatMap((page) => page.events.map((event) => event.id))).toEqual([
        ...expectedIds,
      ]);
    });
  });
});

describe('the header, the List and Stats agree', OPTIONS, () => {
  it("on the balance: the header plus reservations is the List's running balance", () => {
    assertProperty([fixedDayHistoryArbitrary, dateArbitrary], (history, today) => {
      const ledger = buildLedger(history, today);
      const balance = getBalance(ledger);
      const lastEvent = listEvents(ledger).events.find((event) => event.date <= today);
      expect(sumMinutes([getRemainingAmount(balance), balance.reserved_amount])).toBe(
        convertToMinutes(lastEvent?.balance_after),
      );
    });
  });

  it('on the balance of a past date, across changes of day length', () => {
    assertProperty([historyArbitrary, dateArbitrary], (history, asOf) => {
      const ledger = buildLedger(history, addYears(asOf, 1));
      const lastEvent = listEvents(ledger).events.find((event) => event.date <= asOf);
      fc.pre(lastEvent !== undefined);
      expect(getRemainingAmount(getBalance(ledger, asOf))).toEqual(lastEvent.balance_after);
    });
  });

  it('on what remains, once the grants of the year are made', () => {
    assertProperty([fixedDayHistoryArbitrary, dateArbitrary], (history, today) => {
      const ledger = buildLedger(history, today);
      const year = findCurrentYear(ledger);
      fc.pre(year !== undefined && convertToMinutes(year.granted_ahead) === 0);
      expect(year.remaining).toEqual(getRemainingAmount(getBalance(ledger)));
    });
  });

  it('on hours, usage and compensatory days', () => {
    assertProperty([historyArbitrary, dateArbitrary], (history, today) => {
      const ledger = buildLedger(history, today);
      const balance = getBalance(ledger);
      const year = findCurrentYear(ledger);
      fc.pre(year !== undefined);
      expect(year).toMatchObject({
        hours_used: balance.hours_used_year,
        hours_cap: balance.hours_cap,
        usage_rate: balance.usage_rate,
        comp_outstanding: balance.comp_outstanding,
      });
    });
  });

  it('on each year: remaining is carried over + granted - taken - expired + shortfalls', () => {
    assertProperty([fixedDayHistoryArbitrary, dateArbitrary], (history, today) => {
      const ledger = buildLedger(history, today);
      for (const year of listGrantYears(ledger)) {
        const entries = listEntries(ledger, { from: year.start_date, to: year.end_date });
        const shortfalls = entries.map((entry) => entry.shortfall);
        expect(sumMinutes([year.remaining, year.taken, year.expired])).toBe(
          sumMinutes([year.carried_over, year.granted, ...shortfalls]),
        );
      }
    });
  });
});
