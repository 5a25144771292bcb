import { router } from 'expo-router';

/** Back to the form that led here, or to a new one. */
export const enterManually = (type?: string): void =>
  router.dismissTo({ pathname: '/reading', params: { type } });
