import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {useAppState} from '../context/AppContext';
import {textStyles, type Palette} from '../context/theme';
import {useColors} from '../context/ThemeContext';
import {SaleFormScreen} from '../screens/calendar/SaleFormScreen';
import {StockupFormScreen} from '../screens/calendar/StockupFormScreen';
import {TripFormScreen} from '../screens/calendar/TripFormScreen';
import {HouseholdScreen} from '../screens/household/HouseholdScreen';
import {InviteScreen} from '../screens/household/InviteScreen';
import {JoinScreen} from '../screens/household/JoinScreen';
import {OnboardingScreen} from '../screens/onboarding/OnboardingScreen';
import {ProductDetailScreen} from '../screens/products/ProductDetailScreen';
import {ProductFormScreen} from '../screens/products/ProductFormScreen';
import {ProductsScreen} from '../screens/products/ProductsScreen';
import {ScanScreen} from '../screens/products/ScanScreen';
import {ArchivedRoomsScreen} from '../screens/rooms/ArchivedRoomsScreen';
import {CountRollsScreen} from '../screens/rooms/CountRollsScreen';
import {RoomDetailScreen} from '../screens/rooms/RoomDetailScreen';
import {RoomFormScreen} from '../screens/rooms/RoomFormScreen';
import {AboutScreen} from '../screens/settings/AboutScreen';
import {CurrencyScreen} from '../screens/settings/CurrencyScreen';
import {HouseholdFormScreen} from '../screens/settings/HouseholdFormScreen';
import {RestoreScreen} from '../screens/settings/RestoreScreen';
import {PurchaseFormScreen} from '../screens/shopping/PurchaseFormScreen';
import {PurchasesScreen} from '../screens/shopping/PurchasesScreen';
import {StartupScreen} from '../screens/StartupScreen';
import {stackLayout} from './layouts';
import {Tabs} from './Tabs';
import type {StackRoutes} from './types';

const Stack = createNativeStackNavigator<StackRoutes>();

const NO_HEADER = {headerShown: false};

function blueHeader(colors: Palette): NativeStackNavigationOptions {
  return {
    headerStyle: {backgroundColor: colors.primary},
    headerTintColor: colors.onPrimary,
    headerTitleStyle: textStyles.title,
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerBackTitle: 'Back',
  };
}

function addOrEdit(noun: string, id?: string): NativeStackNavigationOptions {
  return {title: `${id ? 'Edit' : 'Add'} ${noun}`};
}

export function AppNavigator(): ReactNode {
  const colors = useColors();
  const status = useAppState(state => state.status);
  const hasHousehold = useAppState(state => state.households.size > 0);

  if (status !== 'ready') {
    return <StartupScreen status={status} />;
  }
  return (
    <Stack.Navigator
      screenLayout={stackLayout}
      screenOptions={blueHeader(colors)}>
      {hasHousehold ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} options={NO_HEADER} />
          <Stack.Screen name="RoomDetail" component={RoomDetailScreen} />
          <Stack.Screen
            name="RoomForm"
            component={RoomFormScreen}
            options={({route}) => addOrEdit('room', route.params?.roomId)}
          />
          <Stack.Screen
            name="ArchivedRooms"
            component={ArchivedRoomsScreen}
            options={{title: 'Archived rooms'}}
          />
          <Stack.Screen
            name="CountRolls"
            component={CountRollsScreen}
            options={{title: 'Count rolls'}}
          />
          <Stack.Screen name="Products" component={ProductsScreen} />
          <Stack.Screen
            name="ProductDetail"
            component={ProductDetailScreen}
            options={{title: 'Product'}}
          />
          <Stack.Screen
            name="ProductForm"
            component={ProductFormScreen}
            options={({route}) => addOrEdit('product', route.params?.productId)}
          />
          <Stack.Screen name="Scan" component={ScanScreen} />
          <Stack.Screen name="Purchases" component={PurchasesScreen} />
          <Stack.Screen
            name="PurchaseForm"
            component={PurchaseFormScreen}
            options={({route}) =>
              addOrEdit('purchase', route.params?.purchaseId)
            }
          />
          <Stack.Screen
            name="HouseholdForm"
            component={HouseholdFormScreen}
            options={({route}) => addOrEdit('home', route.params.householdId)}
          />
          <Stack.Screen name="Household" component={HouseholdScreen} />
          <Stack.Screen name="Invite" component={InviteScreen} />
          <Stack.Screen name="Currency" component={CurrencyScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen
            name="SaleForm"
            component={SaleFormScreen}
            options={({route}) => addOrEdit('sale', route.params.id)}
          />
          <Stack.Screen
            name="StockupForm"
            component={StockupFormScreen}
            options={({route}) => addOrEdit('stock-up', route.params.id)}
          />
          <Stack.Screen
            name="TripForm"
            component={TripFormScreen}
            options={({route}) => addOrEdit('days away', route.params.id)}
          />
        </>
      ) : (
        <Stack.Screen
          name="Onboarding"
          component={OnboardingScreen}
          options={NO_HEADER}
        />
      )}
      <Stack.Screen name="Join" component={JoinScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
    </Stack.Navigator>
  );
}
