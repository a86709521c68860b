import { Platform } from 'react-native';

/** The platform that the fakes report. The API accepts no `web`, so the preview reports `ios`. */
export const FAKE_PLATFORM = Platform.OS === 'android' ? 'android' : 'ios';
