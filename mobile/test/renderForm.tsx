import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { z } from 'zod';

import { PlatformContext } from '../src/platform/PlatformContext';
import { Text, UiProvider } from '../src/ui';
import { FormScreen, useFieldSchemas, useZodForm } from '../src/ui/form';
import { createFakeAdapters } from './fakeAdapters';

const Stack = createNativeStackNavigator();

/** Renders a FormScreen above a list screen, to which it returns after saving. */
export async function renderForm({
  createShape,
  defaultValues,
  renderFields,
  onSubmit = jest.fn(),
}) {
  const navigation = createNavigationContainerRef();
  const adapters = createFakeAdapters();

  function Form() {
    const form = useZodForm(z.object(createShape(useFieldSchemas())), defaultValues);
    return (
      <FormScreen
        form={form}
        title="Form"
        submitLabel="Save"
        onSubmit={onSubmit}
        onSuccess={() => navigation.goBack()}
      >
        {renderFields(form.control)}
      </FormScreen>
    );
  }

  render(
    <PlatformContext value={adapters}>
      <UiProvider>
        <NavigationContainer
          ref={navigation}
          initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="List">{() => <Text>List</Text>}</Stack.Screen>
            <Stack.Screen name="Form" component={Form} />
          </Stack.Navigator>
        </NavigationContainer>
      </UiProvider>
    </PlatformContext>,
  );
  await screen.findByText('Save');
  return { onSubmit, adapters, getRouteName: () => navigation.getCurrentRoute()?.name };
}

export async function pressText(text: string) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

export async function fillField(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
}
