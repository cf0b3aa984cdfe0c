import {
  EMBLEM_PIN_PATH,
  EMBLEM_VIEW_BOX_SIZE,
  EMBLEM_WALL_PATH,
} from '../../../domain/emblem';

/** The colours are those of the app's theme, which a test checks. */
export const STYLESHEET = `
* { box-sizing: border-box; }
body { display: flex; flex-direction: column; min-height: 100vh; margin: 0; background: #FFFFFF; color: #334155; font: 1rem/1.65 "IBM Plex Sans Arabic", system-ui, sans-serif; overflow-wrap: anywhere; }
header, main, footer { padding-inline: max(1rem, 50% - 20rem); }
header { display: flex; align-items: center; gap: 0.75rem; min-height: 3.5rem; border-bottom: 1px solid #E2E8F0; }
header svg { flex: none; width: 2.25rem; padding: 0.25rem; border-radius: 8px; background: #FFB800; fill: #0F172A; }
header strong { flex: 1; color: #0F172A; line-height: 1.3; }
header small { display: block; color: #475569; font-weight: 400; }
header a { padding-block: 0.75rem; color: #B45309; font-weight: 600; }
main { flex: 1; padding-block: 1.25rem; }
h1 { margin: 0.75rem 0; color: #0F172A; font-size: 1.375rem; line-height: 1.5; }
h2 { margin: 1.5rem 0 0.75rem; padding-inline-start: 0.75rem; border-inline-start: 3px solid #FFB800; color: #0F172A; font-size: 1rem; line-height: 1.1; }
img { display: block; width: 100%; aspect-ratio: 4 / 3; margin-block: 0.75rem; border-radius: 12px; background: #F1F5F9; object-fit: contain; }
dl { margin-block: 0.75rem; font-size: 0.875rem; }
dl div { display: flex; justify-content: space-between; gap: 1rem; padding-block: 0.5rem; border-bottom: 1px solid #F1F5F9; }
dt { flex: none; color: #475569; }
dd { margin: 0; color: #0F172A; font-weight: 600; text-align: end; }
.text { margin: 0; padding: 1rem; border: 1px solid #FEF3C7; border-radius: 16px; background: #FFFBEB; white-space: pre-line; }
.tag { display: inline-block; padding: 0.2rem 0.5rem; border-radius: 6px; font-size: 0.8rem; font-weight: 600; }
.neutral { color: #334155; background: #E2E8F0; }
.info { color: #2563EB; background: #EFF6FF; }
.accent { color: #6D28D9; background: #F5F3FF; }
.primary { color: #B45309; background: #FFFBEB; }
.success { color: #047857; background: #ECFDF5; }
.danger { color: #B91C1C; background: #FEF2F2; }
footer { position: sticky; bottom: 0; padding-block: 0.75rem 0.5rem; border-top: 1px solid #E2E8F0; background: #FFFFFF; color: #475569; text-align: center; }
footer a { display: block; margin-bottom: 0.25rem; padding: 0.9rem; border-radius: 4px; background: #FFB800; color: #0F172A; font-weight: 600; text-decoration: none; }
footer a:active { opacity: 0.7; }
`;

/** A Mustache template. It must use only `{{name}}` tags, which escape their value. */
export const PAGE_TEMPLATE = `<!doctype html>
<html lang="{{language}}" dir="{{direction}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}} | {{siteName}}</title>
{{#links}}
<meta name="description" content="{{summary}}">
<meta property="og:type" content="article">
<meta property="og:site_name" content="{{siteName}}">
<meta property="og:title" content="{{title}}">
<meta property="og:description" content="{{summary}}">
<meta property="og:url" content="{{pageUrl}}">
{{#previewPhotoUrl}}
<meta property="og:image" content="{{.}}">
{{/previewPhotoUrl}}
<meta name="twitter:card" content="summary{{#previewPhotoUrl}}_large_image{{/previewPhotoUrl}}">
{{/links}}
<style>${STYLESHEET}</style>
</head>
<body>
<header>
<svg viewBox="0 0 ${EMBLEM_VIEW_BOX_SIZE} ${EMBLEM_VIEW_BOX_SIZE}" aria-hidden="true"><path d="${EMBLEM_WALL_PATH}"/><path fill-rule="evenodd" d="${EMBLEM_PIN_PATH}"/></svg>
<strong>{{text.appName}} <small>{{governorateName}}</small></strong>
<a href="?lang={{otherLanguage}}" lang="{{otherLanguage}}">{{otherLanguageName}}</a>
</header>
<main>
{{#tags}}
<span class="tag {{tone}}">{{label}}</span>
{{/tags}}
<h1 dir="auto">{{title}}</h1>
{{#body}}
<p class="text" dir="auto">{{.}}</p>
{{/body}}
<dl>
{{#fields}}
<div><dt>{{label}}</dt><dd>{{value}}</dd></div>
{{/fields}}
</dl>
{{#photoUrls}}
<img src="{{.}}" alt="{{text.photo}}" loading="lazy">
{{/photoUrls}}
{{#resolution}}
<h2>{{text.resolution}}</h2>
{{#note}}
<p class="text" dir="auto">{{.}}</p>
{{/note}}
{{#photoUrl}}
<img src="{{.}}" alt="{{text.photo}}" loading="lazy">
{{/photoUrl}}
{{/resolution}}
</main>
{{#links}}
<footer><a href="{{appUrl}}">{{text.openInApp}}</a><small>{{text.appHint}}</small></footer>
{{/links}}
</body>
</html>`;
