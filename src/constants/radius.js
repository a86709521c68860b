export const RADIUS = {
  small: 8,
  chip: 12,
  input: 14,
  button: 16,
  card: 20,
  headerCard: 24,
  sheet: 28,
  pill: 999,
};
