import { DEFAULT_LANGUAGE, type Language } from '../../../domain/language';
import type { ServerContext } from '../runtime/context';
import { buildSharePage } from './buildSharePage';
import { findSharedItem, listPublicPhotos } from './findSharedItem';
import { parseSharePath } from './parseSharePath';
import { renderSharePage, type SharePage } from './renderSharePage';
import { SHARE_PAGE_TEXT } from './sharePageText';

interface ShareResponse {
  status: number;
  contentType: string;
  content: string | Buffer;
}

function buildPageResponse(
  status: number,
  page: SharePage,
  language: Language,
): ShareResponse {
  return {
    status,
    contentType: 'text/html; charset=utf-8',
    content: renderSharePage(page, language),
  };
}

/** A hidden, a private and an absent item get the same response. */
function buildNotFoundResponse(language: Language): ShareResponse {
  return buildPageResponse(404, SHARE_PAGE_TEXT[language].notFound, language);
}

export function buildRateLimitResponse(language: Language): ShareResponse {
  return buildPageResponse(
    429,
    SHARE_PAGE_TEXT[language].rateLimited,
    language,
  );
}

async function loadItemResponse(
  context: ServerContext,
  path: string,
  language: Language,
): Promise<ShareResponse> {
  const target = parseSharePath(path);
  const item = target && (await findSharedItem(context, target));
  if (!item) {
    return buildNotFoundResponse(language);
  }
  if (target.attachmentId === undefined) {
    const page = await buildSharePage(context, item, language);
    return buildPageResponse(200, page, language);
  }
  const photo = listPublicPhotos(item).find(
    ({ id }) => id === target.attachmentId,
  );
  // A redirect to a signed URL would keep working after the photo is hidden.
  const file = photo && (await context.mediaStorage.readPhoto(photo.url));
  return file ? { status: 200, ...file } : buildNotFoundResponse(language);
}

/** Resolves to the page or photo at `path`, or to an error page. */
export async function getShareResponse(
  context: ServerContext,
  path: string,
  language = DEFAULT_LANGUAGE,
): Promise<ShareResponse> {
  try {
    return await loadItemResponse(context, path, language);
  } catch (error) {
    context.logger.logError(error, { outcome: 'server-error' });
    return buildPageResponse(
      500,
      SHARE_PAGE_TEXT[language].serverError,
      language,
    );
  }
}
