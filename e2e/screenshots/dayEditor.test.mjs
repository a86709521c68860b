import { ALL_RECORD_TYPES, NEW_EMPLOYEE } from './support/accounts.mjs';
import { test } from './support/fixtures.mjs';

const FREE_WORKDAY = '2027-05-17';

async function openDay(app, date, records) {
  await app.launchSignedIn({ records });
  await app.openScreen('DayEditor', { date });
}

test('saved entry', async ({ app }) => {
  await openDay(app, '2027-05-06');
  await app.captureFullScreen('day-editor', 'entries.draws.grant');
  await app.tapButton('entries.deleteDialog.entryButton');
  await app.captureState('day-editor-delete-dialog', 'entries.deleteDialog.entryTitle');
});

test('new entry', async ({ app }) => {
  await openDay(app, FREE_WORKDAY);
  await app.captureState('day-editor-new', 'entries.typeHints.paid');
  await app.pickOption('entries.fields.unit', 'common.entryUnits.hours');
  await app.captureState('day-editor-hours', 'entries.hourlyCap.remaining');
  await app.tapButton('common.actions.cancel');
  await app.captureState('day-editor-discard-dialog', 'ui.discard.title');
});

test('several days of planned leave', async ({ app }) => {
  await openDay(app, FREE_WORKDAY);
  await app.tapControl('radio', 'entries.typeOptions.planned');
  await app.pickDate('entries.range.add', '2027-05-24');
  await app.captureState('day-editor-range', 'entries.range.summary');
});

test('two halves', async ({ app }) => {
  await openDay(app, '2027-05-18', ALL_RECORD_TYPES);
  await app.captureState('day-editor-halves', 'entries.fields.half');
});

test('note without an entry', async ({ app }) => {
  await openDay(app, '2027-05-18');
  await app.captureState('day-editor-note', 'entries.typeHints.note_only');
});

test('empty note', async ({ app }) => {
  await openDay(app, FREE_WORKDAY);
  await app.tapControl('radio', 'entries.typeOptions.note_only');
  await app.tapButton('common.actions.save');
  await app.captureState('day-editor-field-error', 'entries.note.required');
});

test('note beside suggested leave', async ({ app }) => {
  await openDay(app, FREE_WORKDAY);
  await app.fillField('entries.fields.note', '15:00');
  await app.tapButton('common.actions.save');
  await app.captureState('day-editor-suggestion-dialog', 'entries.suggestionDialog.title');
});

test('leave on a day off', async ({ app }) => {
  await openDay(app, '2027-05-15');
  await app.tapControl('radio', 'entries.typeOptions.paid');
  await app.tapButton('common.actions.save');
  await app.captureState('day-editor-day-off-dialog', 'entries.nonWorkingDialog.title');
});

test('refused save', async ({ app }) => {
  await openDay(app, FREE_WORKDAY, NEW_EMPLOYEE);
  await app.tapButton('common.actions.save');
  await app.captureState('day-editor-refused', 'server:errors.insufficient_balance');
});

test('failed save and its retry', async ({ app, network }) => {
  await openDay(app, FREE_WORKDAY);
  await network.failRequests('POST /entries');
  await app.tapButton('common.actions.save');
  await app.captureState('day-editor-save-error', 'server:errors.internal_error');
  await network.holdRequests('POST /entries');
  await app.tapButton('common.actions.retry');
  await app.captureState('day-editor-pending', 'common.actions.save');
});

test('connection lost while editing', async ({ app, network }) => {
  await openDay(app, FREE_WORKDAY);
  await app.tapControl('radio', 'entries.typeOptions.special');
  await app.waitUntilLoaded();
  await network.goOffline();
  await app.captureState('day-editor-offline', 'ui.offline');
});
