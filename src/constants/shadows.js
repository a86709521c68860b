/** Values for the `boxShadow` style. */
export const LIGHT_SHADOWS = {
  control: '0px 1px 3px rgba(15, 23, 42, 0.16)',
  card: '0px 3px 10px rgba(15, 23, 42, 0.04)',
  raised: '0px 5px 12px rgba(11, 34, 83, 0.24)',
};

export const DARK_SHADOWS = {
  control: '0px 1px 3px rgba(0, 0, 0, 0.4)',
  card: '0px 3px 10px rgba(0, 0, 0, 0.12)',
  raised: '0px 5px 12px rgba(0, 0, 0, 0.4)',
};
