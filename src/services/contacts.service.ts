import type { ContactResponse, CreateContactRequest } from '@/types/api.generated';

import type { ApiClient } from './apiClient';

export interface ContactsService {
  listContacts(): Promise<ContactResponse[]>;
  createContact(body: CreateContactRequest): Promise<ContactResponse>;
  resendInvite(contactId: string): Promise<ContactResponse>;
  removeContact(contactId: string): Promise<void>;
}

export function createContactsService(api: ApiClient): ContactsService {
  return {
    listContacts: () => api.request('GET', '/contacts'),
    createContact: (data) => api.request('POST', '/contacts', { data }),
    resendInvite: (contactId) => api.request('POST', `/contacts/${contactId}/resend`),
    removeContact: (contactId) => api.request('DELETE', `/contacts/${contactId}`),
  };
}
