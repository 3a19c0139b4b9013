import { buildInviteAppLink, buildInvitePageLink, parseInviteLink } from './inviteLink';

const BATTLE_ID = '0123456789abcdef0123456789abcdef';
const PAGE_LINK = buildInvitePageLink('https://us-central1-demo.cloudfunctions.net', BATTLE_ID);

test.each([
  PAGE_LINK,
  buildInviteAppLink(BATTLE_ID),
  `exp://127.0.0.1:8081/--/invite/${BATTLE_ID}`,
  `Can you beat me? ${PAGE_LINK}.`,
  `${PAGE_LINK}&utm_source=chat`,
  PAGE_LINK.replace('?', '?utm_source=chat&'),
])('finds the battle ID in %s', (text) => {
  expect(parseInviteLink(text)).toBe(BATTLE_ID);
});

test.each(['', BATTLE_ID, PAGE_LINK.slice(0, -1), `${PAGE_LINK}0`, 'duskwell://invite/'])(
  'finds no battle ID in %p',
  (text) => {
    expect(parseInviteLink(text)).toBeNull();
  },
);
