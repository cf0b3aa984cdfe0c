import type { Language } from '../language';
import { ACCOUNT_DELETION_INSTRUCTIONS } from './accountDeletionInstructions';
import type { LegalDocument } from './legalDocument';
import { PRIVACY_POLICY } from './privacyPolicy';
import { TERMS_OF_USE } from './termsOfUse';

export const LEGAL_DOCUMENT_NAMES = [
  'privacy',
  'terms',
  'accountDeletion',
] as const;
export type LegalDocumentName = (typeof LEGAL_DOCUMENT_NAMES)[number];

export const LEGAL_DOCUMENTS: Record<
  LegalDocumentName,
  Record<Language, LegalDocument>
> = {
  privacy: PRIVACY_POLICY,
  terms: TERMS_OF_USE,
  accountDeletion: ACCOUNT_DELETION_INSTRUCTIONS,
};
