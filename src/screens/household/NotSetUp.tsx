import type {ReactNode} from 'react';
import {EmptyState} from '../../components/EmptyState';

export function NotSetUp(): ReactNode {
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="neutral"
      title="Sharing is not set up"
      hint="This version of Spareroll has no sharing server. Everything else works, and your homes stay on this phone."
    />
  );
}
