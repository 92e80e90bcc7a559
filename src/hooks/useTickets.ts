import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import type { TicketForm, TicketView } from '@/api/schema';
import { CURSOR_PAGINATION } from '@/hooks/pagination';
import { useApi } from '@/providers/ServicesProvider';
import type { LocalFile } from '@/services/adapters';

export interface TicketDraft extends Required<Omit<TicketForm, 'photos'>> {
  photos: LocalFile[];
}

function getTicketKey(ticketId: string) {
  return ['tickets', 'detail', ticketId];
}

export function useTickets() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['tickets', 'list'],
    queryFn: ({ pageParam }) =>
      api('get', '/tickets', { params: { query: { cursor: pageParam } } }),
    ...CURSOR_PAGINATION,
    meta: { persist: true },
  });
}

export function useTicket(ticketId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getTicketKey(ticketId),
    queryFn: () => api('get', '/tickets/{ticketId}', { params: { path: { ticketId } } }),
    meta: { persist: true },
  });
}

function useTicketMutation<Input>(sendRequest: (input: Input) => Promise<TicketView>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: (ticket) => queryClient.setQueryData(getTicketKey(ticket.id), ticket),
    // A request whose response was lost may still have had its effect.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['tickets'] }),
  });
}

function createTicketFormData({ subject, text, kind, orderId, photos }: TicketDraft): FormData {
  const formData = new FormData();
  formData.append('subject', subject);
  formData.append('text', text);
  formData.append('kind', kind);
  if (orderId) formData.append('orderId', orderId);
  for (const photo of photos) formData.append('photos', photo.blob, photo.name);
  return formData;
}

/** Each distinct draft has one Idempotency-Key, so sending it again creates no second ticket. */
export function useCreateTicket() {
  const api = useApi();
  const keysByBodyRef = useRef(new Map<string, string>());
  return useTicketMutation((draft: TicketDraft) => {
    const body = { ...draft, photos: draft.photos.map((photo) => photo.uri) };
    const bodyJson = JSON.stringify(body);
    const key = keysByBodyRef.current.get(bodyJson) ?? randomUUID();
    keysByBodyRef.current.set(bodyJson, key);
    return api('post', '/tickets', {
      params: { header: { 'Idempotency-Key': key } },
      body,
      bodySerializer: () => createTicketFormData(draft),
    });
  });
}

export function useReplyToTicket(ticketId: string) {
  const api = useApi();
  return useTicketMutation((text: string) =>
    api('post', '/tickets/{ticketId}/messages', { params: { path: { ticketId } }, body: { text } }),
  );
}
