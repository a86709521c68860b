import { i18n } from '../../../locales/i18n';
import { validateNote } from '../../entries/dayFormValues';
import { findReplacedGrant } from '../grantFormValues';

const t = i18n.getFixedT('en');

test('a note may have 500 characters, however many code units they take', () => {
  expect(validateNote('𠮷'.repeat(500), t)).toBe(true);
});

test('a note of 501 characters is refused', () => {
  expect(validateNote('a'.repeat(501), t)).toBe('Shorten the note to 500 characters');
});

test('an extra grant that already shares the date of an automatic one replaces nothing', () => {
  const dates = { date: '2027-04-01', expires_on: '2029-04-01' };
  const grants = [
    { ...dates, id: 'automatic', source: 'auto', replaces: null },
    { ...dates, id: 'extra', source: 'manual', replaces: null },
  ];

  expect(findReplacedGrant(grants, 'extra', '2027-04-01')).toBeNull();
});
