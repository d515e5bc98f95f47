import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {render} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {Button} from '../../src/components/Button';
import {Providers} from '../../src/context/Providers';
import {fakeServices} from '../fakes/services';
import {settle, tap} from './user';

const Stack = createNativeStackNavigator();

/** Shows one component on a stack screen, over a first screen that says "Open". */
export async function renderScreen(
  content: ReactNode,
  services = fakeServices(),
) {
  render(
    <Providers services={services}>
      <Stack.Navigator>
        <Stack.Screen name="First">
          {({navigation}) => (
            <Button
              title="Open"
              onPress={() => navigation.navigate('Tested')}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="Tested">{() => content}</Stack.Screen>
      </Stack.Navigator>
    </Providers>,
  );
  await settle();
  await tap('Open');
  return services;
}
