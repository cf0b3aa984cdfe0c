import type { RefusalReason } from '../refusal';

export type CatalogueEntryType = 'department' | 'category' | 'service';

/** Documents that prevent the deletion of the entry whose id they hold in `<entry type>Id`. */
interface Dependent {
  collectionId: string;
  reason: RefusalReason;
}

export const DEPENDENTS_BY_ENTRY_TYPE: Record<CatalogueEntryType, Dependent[]> =
  {
    department: [
      { collectionId: 'complaints', reason: 'has-complaints' },
      { collectionId: 'categories', reason: 'has-categories' },
      { collectionId: 'services', reason: 'has-services' },
      { collectionId: 'users', reason: 'has-officers' },
      { collectionId: 'announcements', reason: 'has-announcements' },
      { collectionId: 'officeClosures', reason: 'has-closures' },
    ],
    category: [{ collectionId: 'complaints', reason: 'has-complaints' }],
    service: [{ collectionId: 'appointments', reason: 'service-in-use' }],
  };
