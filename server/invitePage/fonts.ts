import semiBold from '@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf';
import extraBold from '@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf';

/** `serveInvitePage` serves these as `?font=WEIGHT`, so that the page contacts no third party. */
export const FONTS = [
  { weight: '600', base64: semiBold },
  { weight: '800', base64: extraBold },
];

export const FONT_FACES = FONTS.map(
  ({ weight }) => `@font-face {
    font-family: Nunito; font-weight: ${weight}; font-display: swap; src: url("?font=${weight}");
  }`,
).join('');
