import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Day} from '../types/records';

/** The check-off sheet or the purchase form: where a scanned product goes. */
export type BuyingPurpose = 'checkOff' | 'purchase';

/** An object, so that each scan is news even if it finds the same product. */
export type Scanned = {productId: string};

export type TabRoutes = {
  Home: undefined;
  List: {scanned?: Scanned} | undefined;
  Insights: undefined;
  Calendar: undefined;
  Settings: undefined;
};

/** The plan to edit, if any, and the day that was chosen on the calendar. */
type PlanParams = {id?: string; day: Day};

/** Params are ids, never records: a record may change while its screen is open. */
export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  RoomDetail: {roomId: string};
  RoomForm: {roomId?: string} | undefined;
  ArchivedRooms: undefined;
  CountRolls: {roomId?: string} | undefined;
  Products: undefined;
  ProductDetail: {productId: string};
  ProductForm:
    {productId?: string; barcode?: string; purpose?: BuyingPurpose} | undefined;
  Scan: {purpose: BuyingPurpose | 'catalogue' | 'barcodeField'};
  Purchases: undefined;
  PurchaseForm: {purchaseId?: string; scanned?: Scanned} | undefined;
  HouseholdForm: {householdId?: string};
  Household: undefined;
  Invite: undefined;
  Join: undefined;
  Currency: undefined;
  Restore: undefined;
  About: undefined;
  SaleForm: PlanParams;
  StockupForm: PlanParams;
  TripForm: PlanParams;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
