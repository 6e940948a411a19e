import type {
  Account,
  PasswordChange,
  TwoFactorConfirm,
  TwoFactorDisable,
  TwoFactorSetup,
} from '@school-transport/types';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../query/api-context';
import { queryKeys } from '../query/keys';
import { PERSISTED, type ApiMutation, type ApiQuery } from '../query/query-client';

export function useAccount(): ApiQuery<Account> {
  return useQuery({ queryKey: queryKeys.account, queryFn: useApi().account.read, ...PERSISTED });
}

/** The account is read again after a failure too, since the change may be made and its reply lost. */
function useAccountChange<Input>(
  mutationFn: (input: Input) => Promise<void>,
  effect: Partial<Account>,
): ApiMutation<Input> {
  const client = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      client.setQueryData<Account>(queryKeys.account, (old) => old && { ...old, ...effect });
    },
    onSettled: () => void client.invalidateQueries({ queryKey: queryKeys.account }),
  });
}

export function useChangePassword(): ApiMutation<PasswordChange> {
  return useAccountChange(useApi().account.changePassword, {
    canSetPassword: false,
    needsPassword: false,
  });
}

export function useKeepPassword(): ApiMutation<void> {
  return useAccountChange(useApi().account.keepPassword, { canSetPassword: false });
}

export function useSetUpTwoFactor(): ApiMutation<void, TwoFactorSetup> {
  return useMutation({ mutationFn: useApi().account.setUpTwoFactor });
}

export function useConfirmTwoFactor(): ApiMutation<TwoFactorConfirm> {
  return useAccountChange(useApi().account.confirmTwoFactor, { twoFactorEnabled: true });
}

export function useDisableTwoFactor(): ApiMutation<TwoFactorDisable> {
  return useAccountChange(useApi().account.disableTwoFactor, { twoFactorEnabled: false });
}
