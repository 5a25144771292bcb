import { Redirect } from 'expo-router';
import type { ComponentType } from 'react';
import { type Account, useAccount } from './useAccount';

/** For routes that mean nothing without an account. */
export const accountOnly = (Screen: ComponentType<{ account: Account }>) =>
  function AccountRoute() {
    const account = useAccount();
    return account ? <Screen account={account} /> : <Redirect href="/settings" />;
  };
