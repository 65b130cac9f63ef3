import { createFormatters } from '../formatters';

describe('formatMoney', () => {
  it.each([
    ['en', 125000, '1,250.00 €'],
    ['fr', 125000, '1 250,00 €'],
    ['en', -5, '−0.05 €'],
    ['en', 0, '0.00 €'],
  ])('in %s writes %i cents as %s, without a line break', (language, cents, expectedText) => {
    expect(createFormatters({ language }).formatMoney(cents)).toBe(
      expectedText.replaceAll(' ', '\u00a0'),
    );
  });
});

describe('on a phone in Martinique', () => {
  it.each([
    ['en', '2027-01-01', '1\u00a0January 2027'],
    ['fr', '2027-01-01', '1er\u00a0janvier 2027'],
    ['fr', '2027-01-10', '10\u00a0janvier 2027'],
  ])('in %s writes the calendar date %s as %s', (language, date, expectedText) => {
    expect(createFormatters({ language }).formatLongDate(date)).toBe(expectedText);
  });

  it('writes a timestamp in local time', () => {
    expect(createFormatters({ language: 'en' }).formatTime('2027-01-01T12:00:00Z')).toBe('08:00');
  });
});
