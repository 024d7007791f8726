import { execFileSync } from 'node:child_process';
import { buildSync } from 'esbuild';
import fc from 'fast-check';
import { getWeekStart, isWeekStart } from '@domain/plans/weekDates';
import { QUICK_RUN } from './recipes/builders';

const [{ text: bundle }] = buildSync({
  entryPoints: ['domain/plans/weekDates.ts'],
  bundle: true,
  globalName: 'weekDates',
  write: false,
}).outputFiles;

/**
 * Jest cannot change its own time zone, so `compute` runs in a child process. It
 * receives the module and `input`, and cannot use other variables of this file.
 */
function runInTimeZone(timeZone, compute, input?) {
  const call = `(${compute})(weekDates, ${JSON.stringify(input)})`;
  const output = execFileSync(process.execPath, {
    input: `${bundle}\nconsole.log(JSON.stringify(${call}));`,
    env: { TZ: timeZone },
  });
  return JSON.parse(output);
}

it.each([
  ['America/Chicago', '2027-03-10T22:00-06:00', '2027-03-08', 2],
  ['America/Chicago', '2027-03-14T23:59-05:00', '2027-03-08', 6],
  ['Europe/Berlin', '2027-06-14T00:30+02:00', '2027-06-14', 0],
  ['Australia/Sydney', '2027-05-03T07:00+10:00', '2027-05-03', 0],
  ['Pacific/Kiritimati', '2027-01-01T00:00+14:00', '2026-12-28', 4],
])(
  'in %s, places %s in the week of %s on day %i',
  (timeZone, localTime, weekStart, day) => {
    const result = runInTimeZone(
      timeZone,
      (dates, time) => {
        const position = [
          dates.getWeekStart(new Date(time)),
          dates.getDayIndex(new Date(time)),
        ];
        return [
          ...position,
          dates.formatLocalDate(dates.getDayDate(...position)),
        ];
      },
      localTime,
    );
    expect(result).toEqual([weekStart, day, localTime.split('T')[0]]);
  },
);

describe('the week in which New York puts its clocks back', () => {
  it('has seven distinct dates', () => {
    const days = runInTimeZone('America/New_York', dates =>
      [0, 1, 2, 3, 4, 5, 6].map(day =>
        dates.getDayDate('2027-11-01', day).getDate(),
      ),
    );
    expect(days).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });

  it('is followed by the next Monday', () => {
    expect(
      runInTimeZone('America/New_York', dates =>
        dates.shiftWeek('2027-11-01', 1),
      ),
    ).toBe('2027-11-08');
  });
});

// These zones skip midnight, or shift by half an hour.
it.each(['America/Santiago', 'Australia/Lord_Howe'])(
  'steps through two years of Mondays in %s',
  timeZone => {
    const offsets = Array.from({ length: 105 }, (_, index) => index - 52);
    const weekStarts = runInTimeZone(
      timeZone,
      (dates, input) =>
        input.map(offset => dates.shiftWeek('2027-01-04', offset)),
      offsets,
    );
    expect(weekStarts).toEqual(
      offsets.map(
        offset =>
          new Date(Date.UTC(2027, 0, 4 + 7 * offset))
            .toISOString()
            .split('T')[0],
      ),
    );
  },
);

it('accepts the week start of any date', () => {
  const anyDate = fc.date({
    min: new Date('2001-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(anyDate, date => isWeekStart(getWeekStart(date))),
    QUICK_RUN,
  );
});

it.each(['2027-03-09', '2027-02-29', '2027-3-8', '2027-03-08T00:00', ''])(
  'rejects %j as a week start',
  value => {
    expect(isWeekStart(value)).toBe(false);
  },
);
