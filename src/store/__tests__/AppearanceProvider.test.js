import { renderHook } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { AppearanceProvider, ThemeSurface, useStyles, useTheme } from '../AppearanceProvider';

function renderThemeHook(useHook, { surface = 'page', appearance = 'light', leave = '#0F766E' }) {
  function Wrapper({ children }) {
    const calendarColors = { saturday: '#2563EB', sunday: '#DC2626', leave };
    return (
      <AppearanceProvider appearance={appearance} calendarColors={calendarColors}>
        <ThemeSurface name={surface}>{children}</ThemeSurface>
      </AppearanceProvider>
    );
  }
  return renderHook(useHook, { wrapper: Wrapper });
}

test.each([
  { appearance: 'system', systemScheme: 'dark', expected: '#0B1220' },
  { appearance: 'system', systemScheme: 'light', expected: '#F8FAFC' },
  { appearance: 'light', systemScheme: 'dark', expected: '#F8FAFC' },
  { appearance: 'dark', systemScheme: 'light', expected: '#0B1220' },
])(
  'gives $appearance on a $systemScheme phone the background $expected',
  ({ appearance, systemScheme, expected }) => {
    useColorScheme.mockReturnValue(systemScheme);

    const { result } = renderThemeHook(useTheme, { appearance });

    expect(result.current.colors.background).toBe(expected);
  },
);

test("derives the leave tone from the user's colour", () => {
  const { result } = renderThemeHook(useTheme, { leave: '#FDE047' });

  expect(result.current.tones.leave).toMatchObject({ fill: '#FDE047', onFill: '#0B2253' });
});

test('gives white text on a navy surface in the light theme', () => {
  const { result } = renderThemeHook(useTheme, { surface: 'navy' });

  expect(result.current.colors.text).toBe('#FFFFFF');
});

test('keeps the theme when it receives equal colours in a new object', () => {
  const { result, rerender } = renderThemeHook(useTheme, {});
  const firstTheme = result.current;

  rerender();

  expect(result.current).toBe(firstTheme);
});

test('builds a style sheet once for all of its consumers', () => {
  const createStyles = jest.fn(() => ({}));
  const useTwoStyleSheets = () => [useStyles(createStyles), useStyles(createStyles)];

  renderThemeHook(useTwoStyleSheets, {});

  expect(createStyles).toHaveBeenCalledTimes(1);
});
