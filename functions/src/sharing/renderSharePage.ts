import escapeHtml from 'escape-html';
import Mustache from 'mustache';
import { TEXT_DIRECTIONS, type Language } from '../../../domain/language';
import { isolateNumbers } from '../../../domain/text/bidi';
import { normaliseSingleLineText } from '../../../domain/text/normalisation';
import { PAGE_TEMPLATE } from './sharePageTemplate';
import { SHARE_PAGE_TEXT } from './sharePageText';

const MAX_SUMMARY_LENGTH = 200;

/** A class of the stylesheet. */
export type TagTone =
  'neutral' | 'info' | 'accent' | 'primary' | 'success' | 'danger';

export interface SharePage {
  title: string;
  body: string;
  governorateName?: string;
  tags?: { label: string; tone: TagTone }[];
  /** A field with an empty value is omitted. */
  fields?: { label: string; value: string }[];
  photoUrls?: string[];
  resolution?: { note: string; photoUrl: string | null };
  /** Absent on an error page. */
  links?: { pageUrl: string; appUrl: string };
}

/** Returns the text of a link preview. */
function buildSummary({ tags = [], body }: SharePage): string {
  const summary = [
    ...tags.map(({ label }) => label),
    normaliseSingleLineText(body),
  ]
    .filter(Boolean)
    .join(' · ');
  const codePoints = Array.from(summary);
  return codePoints.length > MAX_SUMMARY_LENGTH
    ? `${codePoints.slice(0, MAX_SUMMARY_LENGTH).join('')}…`
    : summary;
}

export function renderSharePage(page: SharePage, language: Language): string {
  const { title, body, governorateName, fields, photoUrls, resolution } = page;
  const text = SHARE_PAGE_TEXT[language];
  const otherLanguage = language === 'ar' ? 'en' : 'ar';
  const view = {
    ...page,
    text,
    language,
    direction: TEXT_DIRECTIONS[language],
    otherLanguage,
    otherLanguageName: SHARE_PAGE_TEXT[otherLanguage].languageName,
    siteName: [text.appName, governorateName].filter(Boolean).join(' · '),
    title: isolateNumbers(title),
    body: isolateNumbers(body),
    summary: isolateNumbers(buildSummary(page)),
    fields: fields?.filter(({ value }) => value !== ''),
    resolution: resolution && {
      ...resolution,
      note: isolateNumbers(resolution.note),
    },
    previewPhotoUrl: photoUrls?.[0] ?? resolution?.photoUrl,
  };
  // Mustache's own escaping also encodes the slashes of a URL, which not every link preview decodes.
  return Mustache.render(PAGE_TEMPLATE, view, undefined, {
    escape: escapeHtml,
  });
}
