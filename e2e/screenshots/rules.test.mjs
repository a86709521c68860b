import { test } from './support/fixtures.mjs';

test.beforeEach(async ({ app }) => {
  await app.launchSignedIn();
  await app.openScreen('Rules');
});

test('list and a new job', async ({ app }) => {
  await app.captureFullScreen('rules', 'rules.list.current');
  await app.tapButton('rules.list.add');
  await app.captureState('rules-add', 'rules.list.addQuestion');
  await app.tapButton('rules.kinds.newJob.title');
  await app.pickDate('rules.hireDate.label', '2027-05-10');
  await app.captureState('rules-new-job', 'rules.hireDate.newJobHint');
});

test('editor', async ({ app }) => {
  await app.tapButton('rules.list.from');
  await app.captureFullScreen('rules-editor', 'rules.editor.title');
  await app.tapButton('rules.delete.action');
  await app.captureState('rules-delete-dialog', 'rules.recalculation.change');
});

test('changed rules', async ({ app }) => {
  await app.openScreen('RuleSetEditor', { kind: 'revision' });
  await app.fillField('rules.pattern.dailyHours', '6');
  await app.captureState('rules-recalculation', 'rules.recalculation.change');
  await app.fillField('rules.pattern.dailyHours', '30');
  await app.tapButton('common.actions.save');
  await app.captureState('rules-field-error', 'rules.errors.hoursRange');
});

for (const [name, kind] of [
  ['rules-earlier-rules', 'earlierRules'],
  ['rules-earlier-job', 'earlierJob'],
]) {
  test(name, async ({ app }) => {
    await app.openScreen('RuleSetEditor', { kind });
    await app.captureState(name, `rules.kinds.${kind}.title`);
  });
}
