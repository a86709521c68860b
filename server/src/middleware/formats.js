import { isValidDate, isValidMonthDay } from '#src/domain/index.js';

const TIME_PATTERN =
  /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

/** String formats of the OpenAPI file. The validator's own accept 2027-02-30 and `urn:uuid:`. */
export const STRING_FORMATS = {
  date: isValidDate,
  'date-time': (text) => isValidDate(text.slice(0, 10)) && TIME_PATTERN.test(text.slice(10)),
  'month-day': isValidMonthDay,
  uuid: (text) => UUID_PATTERN.test(text),
};
