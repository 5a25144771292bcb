import type { SignIn } from '@asthma-diary/client/account/auth';
import type { OpenedDiary } from '@asthma-diary/client/diary/openDiary';
import type { AutoSync } from '@asthma-diary/client/sync/autoSync';
import { useOpenDiary } from '../diary/diaries';

export type Account = OpenedDiary & { signIn: SignIn; sync: AutoSync };

/** The open diary, if it is an account's and its sign-in stands. */
export function useAccount(): Account | undefined {
  const diary = useOpenDiary();
  return diary.status === 'open' && diary.signIn && !diary.signIn.ended ? (diary as Account) : undefined;
}
