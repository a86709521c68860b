export { createAccount, TEST_PASSWORD } from './accounts';
export {
  openScreen,
  renderApp,
  renderAppHook,
  submitSignIn,
  waitForCacheWrite,
  waitForScreen,
} from './app';
export { findDatePickerProps, pickDate } from './datePicker';
export {
  answerRequests,
  failRequests,
  holdRequests,
  listRequests,
  setOnline,
  timeOutRequests,
  waitForIdleNetwork,
  waitForOfflinePrefetch,
} from './network';
export { pickOption } from './picker';
export { createServerClient, listMail, setNow } from './server';
export { openLink, returnToForeground } from './system';
