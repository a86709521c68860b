import { billing } from './billing';
import { clock } from './clock';
import { createId } from './createId';
import { DatePicker } from './DatePicker';
import { googleAuthorization } from './googleAuthorization';
import { notifications } from './notifications';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

/** The phone features of a production build. */
export const adapters = {
  billing,
  clock,
  createId,
  DatePicker,
  googleAuthorization,
  notifications,
  sharing,
  tokenStorage,
};
