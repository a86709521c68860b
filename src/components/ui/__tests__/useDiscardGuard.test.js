import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { screen } from '@testing-library/react-native';

import { FormActions, Sheet, SHEET_SCREEN_OPTIONS, useDiscardGuard } from '..';
import { renderComponent } from './renderComponent';

const Stack = createStackNavigator();

function EditorScreen({ navigation, route }) {
  const { discardDialog, disableGuard } = useDiscardGuard(route.params.isDirty);

  function handleSubmit() {
    disableGuard();
    navigation.goBack();
  }

  return (
    <Sheet title="Editor" onClose={navigation.goBack}>
      <FormActions onCancel={navigation.goBack} onSubmit={handleSubmit} />
      {discardDialog}
    </Sheet>
  );
}

async function renderEditor(params) {
  const navigationRef = createNavigationContainerRef();
  const initialState = { routes: [{ name: 'Home' }, { name: 'Editor', params }] };
  const { user } = await renderComponent(
    <NavigationContainer ref={navigationRef} initialState={initialState}>
      <Stack.Navigator screenOptions={{ animation: 'none', headerShown: false }}>
        <Stack.Screen name="Home">{() => null}</Stack.Screen>
        <Stack.Screen name="Editor" component={EditorScreen} options={SHEET_SCREEN_OPTIONS} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return {
    pressButton: (name) => user.press(screen.getByRole('button', { name })),
    getRouteName: () => navigationRef.getCurrentRoute().name,
  };
}

test('leaves an unchanged form without asking', async () => {
  const { pressButton, getRouteName } = await renderEditor({ isDirty: false });

  await pressButton('Cancel');

  expect(getRouteName()).toBe('Home');
});

test('stays on a changed form after Keep editing', async () => {
  const { pressButton, getRouteName } = await renderEditor({ isDirty: true });

  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(getRouteName()).toBe('Editor');
  expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
});

test('leaves a changed form after Discard', async () => {
  const { pressButton, getRouteName } = await renderEditor({ isDirty: true });

  await pressButton('Close');
  await pressButton('Discard');

  expect(getRouteName()).toBe('Home');
});

test('leaves a saved form without asking', async () => {
  const { pressButton, getRouteName } = await renderEditor({ isDirty: true });

  await pressButton('Save');

  expect(getRouteName()).toBe('Home');
});
