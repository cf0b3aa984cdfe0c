import type { Language } from '../language';
import { ACCOUNT_DELETION_INSTRUCTIONS } from './accountDeletionInstructions';
import type { LegalDocument } from './legalDocument';
import { PRIVACY_POLICY } from './privacyPolicy';
import { TERMS_OF_USE } from './termsOfUse';

export type LegalDocumentName = 'privacy' | 'terms' | 'accountDeletion';

export const LEGAL_DOCUMENTS: Record<
  LegalDocumentName,
  Record<Language, LegalDocument>
> = {
  privacy: PRIVACY_POLICY,
  terms: TERMS_OF_USE,
  accountDeletion: ACCOUNT_DELETION_INSTRUCTIONS,
};

export function buildLegalDocument(
  name: LegalDocumentName,
  language: Language,
  retentionMonths: number | null,
): LegalDocument {
  const { title, sections } = LEGAL_DOCUMENTS[name][language];
  return {
    title,
    sections: sections.map(({ heading, paragraphs, describeRetention }) => ({
      heading,
      paragraphs: describeRetention
        ? [...paragraphs, describeRetention(retentionMonths)]
        : paragraphs,
    })),
  };
}
