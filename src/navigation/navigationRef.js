import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside a screen, as a link or a notification does. */
export const navigationRef = createNavigationContainerRef();
