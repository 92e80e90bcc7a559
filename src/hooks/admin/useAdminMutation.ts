import { useMutation, useQueryClient } from '@tanstack/react-query';

/**
 * A mutation that invalidates every query, because an admin action also changes the audit log, the
 * overview and what the admin sees when shopping.
 */
export function useAdminMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries(),
    // Another admin may have acted first, or only the response may be lost.
    onError: () => void queryClient.invalidateQueries(),
  });
}
