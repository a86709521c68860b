// Drives onboarding and the RuleSet editor. A `name` matches the start of an accessible name.
import { screen, waitFor } from '@testing-library/react-native';

import { createAccount } from './accounts';
import { openScreen, renderApp, waitForScreen } from './app';
import { pickDate } from './datePicker';

/** Resolves to the element with `role` whose accessible name starts with `name`. */
export function findControl(role, name) {
  return screen.findByRole(role, { name: new RegExp(`^${name}`) });
}

/** Returns the actions of `user` on a rules form. */
export function createFormDriver(user) {
  const pressControl = async (role, name) => user.press(await findControl(role, name));

  async function pressButton(name) {
    const button = await findControl('button', name);
    await waitFor(() => expect(button).toBeEnabled());
    await user.press(button);
  }

  return {
    pressControl,
    pressButton,
    selectOption: (name) => pressControl('radio', name),
    enterText: async (label, text) => user.paste(await screen.findByLabelText(label), text),
    async enterDate(label, date) {
      await pressButton(label);
      await pickDate(date);
    },
    /** Presses Continue or Back until onboarding shows `targetStep`, which counts from 1. */
    async goToStep(targetStep) {
      let step = Number.parseInt(screen.getByText(/^\d of 5$/).props.children, 10);
      while (step !== targetStep) {
        await pressButton(step < targetStep ? 'Continue' : 'Back');
        step += Math.sign(targetStep - step);
        await screen.findByText(`${step} of 5`);
      }
    },
  };
}

async function launchApp(accountOptions) {
  const account = await createAccount(accountOptions);
  const { user } = await renderApp({ account });
  const loadRuleSets = async () => (await account.api.get('/rules')).rule_sets;
  return { account, user, form: createFormDriver(user), loadRuleSets };
}

/** Starts onboarding and, given `hireDate`, continues to `step`. */
export async function startOnboarding({ hireDate, step = 1 } = {}) {
  const { form, loadRuleSets } = await launchApp({ ruleSets: [] });
  if (hireDate) await form.enterDate('Hire date', hireDate);
  await form.goToStep(step);

  /** Saves from the last step, and resolves to the stored RuleSets. */
  async function finishOnboarding() {
    await form.goToStep(5);
    await form.pressButton('Open my calendar');
    await waitForScreen('Calendar');
    return loadRuleSets();
  }

  return { form, finishOnboarding };
}

/** Opens the list of RuleSets for an account created with `accountOptions`. */
export async function openRules(accountOptions) {
  const session = await launchApp(accountOptions);
  await openScreen('Rules');

  /** Saves the open editor, and resolves to the stored RuleSets. */
  async function saveEditor() {
    await session.form.pressButton('Save');
    await waitForScreen('Rules');
    return session.loadRuleSets();
  }

  return { ...session, saveEditor };
}
