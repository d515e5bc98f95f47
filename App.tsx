import type {ReactNode} from 'react';
import {Providers} from './src/context/Providers';
import {AppNavigator} from './src/navigation';
import type {Services} from './src/types/services';

type Props = {services: Services};

export function App({services}: Props): ReactNode {
  return (
    <Providers services={services}>
      <AppNavigator />
    </Providers>
  );
}
