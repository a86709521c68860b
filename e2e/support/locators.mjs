// A string matches a whole accessible name; use a RegExp for part of one.

/** Locates the button named `name`. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Locates the radio button named `name`. */
export function getRadio(page, name) {
  return page.getByRole('radio', { name, exact: true });
}

/** Locates the text field named `name`. */
export function getTextField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Locates the figure in the calendar's header, such as "7.5 d / 5 h". */
export function getBalanceFigure(page) {
  return getButton(page, /^Paid leave left, /).getByText(/^\d/);
}

/** Locates the strip under the calendar's header that names the next expiry and the next grant. */
export function getExpiryStrip(page) {
  return getButton(page, /^(Use .+ by |Next grant)/);
}
