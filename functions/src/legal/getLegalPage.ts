import { DEFAULT_LANGUAGE, languageSchema } from '../../../domain/language';
import {
  buildLegalDocument,
  type LegalDocumentName,
} from '../../../domain/legal/legalDocuments';
import type { ServerContext } from '../runtime/context';
import { findPublicSettings } from '../settings/loadSettings';
import { renderLegalPage } from './renderLegalPage';

const DOCUMENT_NAMES_BY_PATH = new Map<string, LegalDocumentName>([
  ['/privacy', 'privacy'],
  ['/terms', 'terms'],
  ['/account-deletion', 'accountDeletion'],
]);

/** Resolves to the page's HTML, or null for an unknown `path`. */
export async function getLegalPage(
  context: ServerContext,
  path: string,
  requestedLanguage: unknown,
): Promise<string | null> {
  const documentName = DOCUMENT_NAMES_BY_PATH.get(path.replace(/\/$/, ''));
  if (!documentName) {
    return null;
  }
  const language =
    languageSchema.safeParse(requestedLanguage).data ?? DEFAULT_LANGUAGE;
  const settings = await findPublicSettings(context);
  return renderLegalPage(
    buildLegalDocument(
      documentName,
      language,
      settings?.retentionMonths ?? null,
    ),
    language,
    settings,
  );
}
