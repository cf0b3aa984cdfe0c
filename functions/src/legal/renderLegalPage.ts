import {
  getLocalisedName,
  TEXT_DIRECTIONS,
  type Language,
} from '../../../domain/language';
import type {
  LegalDocument,
  LegalSection,
} from '../../../domain/legal/legalDocument';
import type { PublicSettings } from '../../../domain/settings/settings';

const PAGE_TEXT: Record<Language, { appName: string; contactHeading: string }> =
  {
    ar: { appName: 'جوار', contactHeading: 'التواصل مع المحافظة' },
    en: { appName: 'Jiwar', contactHeading: 'Contact the governorate' },
  };

const TRANSLATION_LINKS: Record<Language, string> = {
  ar: '<a href="?lang=en" lang="en">English</a>',
  en: '<a href="?lang=ar" lang="ar">العربية</a>',
};

const STYLESHEET = `
:root { color-scheme: light dark; }
body { max-width: 42rem; margin: auto; padding: 1rem 1.25rem 3rem; font: 1rem/1.7 system-ui, sans-serif; }
header { display: flex; justify-content: space-between; align-items: center; border-bottom: 1px solid; }
h1 { font-size: 1.6rem; line-height: 1.3; }
h2 { margin-top: 2rem; font-size: 1.15rem; }
a { display: inline-block; padding-block: 0.6rem; }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function renderElement(tagName: string, text: string): string {
  return `<${tagName}>${escapeHtml(text)}</${tagName}>`;
}

function renderSection({ heading, paragraphs }: LegalSection): string {
  return [
    renderElement('h2', heading),
    ...paragraphs.map(paragraph => renderElement('p', paragraph)),
  ].join('\n');
}

function renderContactLink(scheme: 'mailto' | 'tel', address: string): string {
  const escapedAddress = escapeHtml(address);
  return `<div><a dir="ltr" href="${scheme}:${escapedAddress}">${escapedAddress}</a></div>`;
}

function renderContactDetails(
  settings: PublicSettings,
  language: Language,
): string {
  return [
    renderSection({
      heading: PAGE_TEXT[language].contactHeading,
      paragraphs: [getLocalisedName(settings, language)],
    }),
    renderContactLink('tel', settings.contactPhone),
    settings.contactEmail
      ? renderContactLink('mailto', settings.contactEmail)
      : '',
  ].join('\n');
}

export function renderLegalPage(
  { title, sections }: LegalDocument,
  language: Language,
  settings: PublicSettings | null,
): string {
  const { appName } = PAGE_TEXT[language];
  return `<!doctype html>
<html lang="${language}" dir="${TEXT_DIRECTIONS[language]}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${renderElement('title', `${title} | ${appName}`)}
<style>${STYLESHEET}</style>
</head>
<body>
<header>${renderElement('strong', appName)}${TRANSLATION_LINKS[language]}</header>
<main>
${renderElement('h1', title)}
${sections.map(renderSection).join('\n')}
${settings ? renderContactDetails(settings, language) : ''}
</main>
</body>
</html>`;
}
