import { INVITE_LIFETIME_HOURS } from '@shared/battles/battle';
import { APP_SCHEME, buildInviteAppLink } from '@shared/battles/inviteLink';
import type { CallableResponse } from '@shared/callables';

import { FAVICON_URL, HORIZON_SVG } from './artwork';
import { FONT_FACES } from './fonts';
import { STYLES } from './styles';

interface Page {
  /** Plain text, which messengers show in the link preview. */
  title: string;
  description: string;
  contentHtml: string;
  actionHtml: string;
}

export function renderInvitePage(
  battleId: string,
  { nickname, nights }: CallableResponse<'getBattleInvite'>,
): string {
  return renderPage({
    title: `${nickname} challenges you to a ${nights}-night sleep battle`,
    description: 'Open Duskwell to accept. The higher total sleep score wins.',
    contentHtml: `
      <h1><bdi>${escapeHtml(nickname)}</bdi>
        challenges you to a <span>${nights}-night</span> sleep battle</h1>
      <ol>
        <li><b>Accept in the app</b>Your battle starts the next day.</li>
        <li><b>Log your sleep</b>Your friend sees only your scores.</li>
        <li><b>The higher total wins</b>XP, Stardust and bragging rights.</li>
      </ol>`,
    actionHtml: `
      <a href="${buildInviteAppLink(battleId)}">Open in Duskwell</a>
      <small>Nothing opens? Install Duskwell on your phone, then paste this link in Battles.</small>`,
  });
}

export function renderClosedPage(): string {
  return renderNoticePage(
    'This challenge is no longer open',
    `A link works until it is answered or withdrawn, for up to ${INVITE_LIFETIME_HOURS} hours. ` +
      'Ask your friend for a new one, or start your own battle.',
    `<a href="${APP_SCHEME}://">Open Duskwell</a>`,
  );
}

export function renderErrorPage(): string {
  return renderNoticePage(
    'We couldn’t load this challenge',
    'Something went wrong on our side. Give it a moment, then try again.',
    '<a href="">Try again</a>',
  );
}

function renderNoticePage(title: string, description: string, actionHtml: string): string {
  const contentHtml = `<h1>${title}</h1><p>${description}</p>`;
  return renderPage({ title, description, contentHtml, actionHtml });
}

function renderPage({ title, description, contentHtml, actionHtml }: Page): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <meta name="theme-color" content="#0C0A09">
    <meta property="og:site_name" content="Duskwell">
    <meta property="og:title" content="${escapeHtml(title)}">
    <meta property="og:description" content="${escapeHtml(description)}">
    <title>${escapeHtml(title)} · Duskwell</title>
    <link rel="icon" href="${FAVICON_URL}">
    <style>${FONT_FACES}${STYLES}</style>
  </head>
  <body>
    <header>${HORIZON_SVG}<strong>Duskwell</strong></header>
    <main>${contentHtml}</main>
    <footer>${actionHtml}</footer>
  </body>
</html>`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
