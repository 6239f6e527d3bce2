import {
  addressOf,
  APP_PATH,
  clausesOf,
  formats,
  givenDetails,
  type Language,
  languageOf,
  type LegalDocument,
  TERMS_VERSION,
} from '@hoopbell/domain';
import { type Request, Router } from 'express';
import type { Context } from '../context';
import { readAcademy } from '../services/branches/academy';
import { searchBranches } from '../services/branches/search';
import type { BuiltFiles } from './browserApp';
import { html } from './html';
import { pagePolicy } from './policy';
import { STYLE } from './style';
import { wordsIn } from './words';

const PAGES = ['terms', 'privacy', 'delete-account'] as const;
type Page = (typeof PAGES)[number];

const STYLE_PATH = '/pages.css';

function clauses(document: LegalDocument, language: Language, cards: boolean) {
  const t = wordsIn(language);
  const date = formats[language].fullDate(TERMS_VERSION);
  return html`<p>${t('version').replace('{{date}}', date)}</p>
    ${clausesOf(document, cards).map(({ heading, paragraphs }, at) => [
      html`<h2>${`${at + 1}. ${t(heading)}`}</h2>`,
      paragraphs.map(key => html`<p>${t(key)}</p>`),
    ])}`;
}

function deletion(language: Language) {
  const t = wordsIn(language);
  return html`<h2>${t('how')}</h2>
    <p>${t('howText')}</p>
    <a class="button" href="${addressOf('DeleteAccount')}">${t('goDelete')}</a>
    <h2>${t('lockedOut')}</h2>
    <p>${t('lockedOutText')}</p>
    <h2>${t('erased')}</h2>
    <p>${t('retentionText')}</p>`;
}

const table = (heading: string, rows: string[][]) =>
  rows.length > 0 &&
  html`<h2>${heading}</h2>
    <dl>
      ${rows.map(
        ([name, value]) =>
          html`<div>
            <dt>${name}</dt>
            <dd>${value}</dd>
          </div>`,
      )}
    </dl>`;

async function contacts(context: Context, language: Language) {
  const t = wordsIn(language);
  const [academy, branches] = await Promise.all([
    readAcademy(context),
    searchBranches(context, {}),
  ]);
  return [
    table(
      t('operator'),
      givenDetails(academy).map(({ name, value }) => [t(name), value]),
    ),
    table(
      t('branches'),
      branches.items
        .map(({ name, phone, address }) => [
          name,
          [phone, address].filter(Boolean).join('\n'),
        ])
        .filter(([, ways]) => ways),
    ),
  ];
}

async function render(
  context: Context,
  page: Page,
  language: Language,
  sheets: string[],
) {
  const t = wordsIn(language);
  const other = language === 'ko' ? 'en' : 'ko';
  const tab = (name: Page) =>
    html`<a
      href="/${name}?lang=${language}"
      aria-current="${name === page ? 'page' : 'false'}"
      >${t(name)}</a
    >`;
  const text =
    page === 'delete-account'
      ? deletion(language)
      : clauses(page, language, Boolean(context.billing));
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t(page)} · HoopBell</title>
        <link rel="icon" href="${APP_PATH}/ball.svg" />
        ${sheets.map(sheet => html`<link rel="stylesheet" href="${sheet}" />`)}
      </head>
      <body>
        <div class="page">
          <header>
            <span class="wordmark" role="img" aria-label="HoopBell"></span>
            <a href="?lang=${other}" lang="${other}">${t('otherLanguage')}</a>
            <a href="${APP_PATH}/">${t('openApp')}</a>
          </header>
          <main>
            <nav>${PAGES.map(tab)}</nav>
            <h1>${t(page)}</h1>
            ${text} ${await contacts(context, language)}
          </main>
        </div>
      </body>
    </html>`;
}

const languageAsked = (request: Request) =>
  languageOf(
    String(request.query.lang ?? request.acceptsLanguages('ko', 'en')),
  );

/** The pages that the app stores require. They need no sign-in and run no script. */
export function publicPages(context: Context, app: BuiltFiles = new Map()) {
  // The browser app's sheet brings the fonts.
  const sheets = [...app.keys()]
    .filter(name => name.endsWith('.css'))
    .map(name => APP_PATH + name)
    .concat(STYLE_PATH);
  const router = Router().get(STYLE_PATH, (_request, response) =>
    response.type('css').send(STYLE),
  );
  for (const page of PAGES) {
    router.get(`/${page}`, pagePolicy, async (request, response) => {
      const language = languageAsked(request);
      response.send((await render(context, page, language, sheets)).markup);
    });
  }
  return router;
}
