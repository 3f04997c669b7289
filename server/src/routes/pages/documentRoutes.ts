import { LEGAL_DOCUMENTS } from '@rondo/legal-documents';
import type { Config } from '../../config';
import type { ApiApp } from '../../http/apiApp';
import { sendPage, type Page } from './rendering';
import { PAGE_ROUTE } from './routeOptions';

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

/** The pages that the app stores require. */
export function registerDocumentRoutes(app: ApiApp, config: Config): void {
  const registerPage = (path: string, page: Page): void =>
    void app.get(path, PAGE_ROUTE, (_request, reply) => sendPage(reply, config, { ...page, isIndexed: true }));

  for (const [id, { title, summary, updatedOn, sections }] of Object.entries(LEGAL_DOCUMENTS)) {
    const data = { sections, updatedOn: dateFormat.format(new Date(updatedOn)) };
    registerPage(`/${id}`, { template: 'legalDocument', title, description: summary, data });
  }

  const data = { supportEmail: config.SUPPORT_EMAIL ?? config.MAIL_FROM };
  registerPage('/support', {
    template: 'support',
    title: 'Support',
    description: 'Answers to common questions, and how to reach us.',
    data,
  });
  registerPage('/delete-account', {
    template: 'deleteAccount',
    title: 'Delete your Rondo account',
    description: 'In the app, open Profile, then Settings, then Delete account. Without the app, do it here.',
    script: 'deleteAccount.js',
    data,
  });
}
