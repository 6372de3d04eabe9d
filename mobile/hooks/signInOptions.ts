import { getSignInOptions, type SignInOptions } from '@petri/contract/accounts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api';

export function useSignInOptions(): UseQueryResult<SignInOptions> {
  return useQuery({
    queryKey: ['signInOptions'],
    queryFn: ({ signal }) => api(getSignInOptions, {}, { signal }),
  });
}
