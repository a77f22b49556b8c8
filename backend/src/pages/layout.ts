import { hash } from 'node:crypto';
import { LANGUAGES, type Language } from '@estate-pass/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { html, Html, type Content } from './html';
import { BASE_STYLES } from './styles';

export interface Page {
  language: Language;
  title: string;
  body: Content;
  head?: Content;
  styles?: string;
  script?: string;
}

export function languageOf(request: FastifyRequest, fallback: Language = 'en'): Language {
  const wanted = new Negotiator(request).languages().map((tag) => tag.slice(0, 2).toLowerCase());
  return (wanted.find((tag) => LANGUAGES.some((known) => known === tag)) as Language) ?? fallback;
}

export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  const { language, title, body, head, styles = '', script } = page;
  const allowed = (source: string): string => `'sha256-${hash('sha256', source, 'base64')}'`;
  const css = BASE_STYLES + styles;
  const document = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${head} ${new Html(`<style>${css}</style>`)}
      </head>
      <body>
        ${body} ${script && new Html(`<script>${script}</script>`)}
      </body>
    </html>`;
  const policy = [
    "default-src 'none'",
    `style-src ${allowed(css)}`,
    `script-src ${script ? allowed(script) : "'none'"}`,
    "connect-src 'self'",
    'img-src data:',
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ];
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', policy.join('; '))
    .send(document.markup);
}
