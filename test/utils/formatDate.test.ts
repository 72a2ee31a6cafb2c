import {formatRelativeDate} from '@/utils/formatDate';

const TODAY_MS = new Date(2027, 0, 8).getTime();

it.each([
  ['Today, 9:41', new Date(2027, 0, 8, 9, 41)],
  ['Yesterday', new Date(2027, 0, 7, 23, 59)],
  ['4 Jan', new Date(2027, 0, 4)],
  ['28 Dec 2026', new Date(2026, 11, 28)],
])('formats a date as "%s" on 8 January 2027', (expectedText, date) => {
  expect(formatRelativeDate(date, TODAY_MS)).toBe(expectedText);
});
