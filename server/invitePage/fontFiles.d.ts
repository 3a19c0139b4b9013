// esbuild's base64 loader bundles these files as strings.
declare module '@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf' {
  const base64: string;
  export default base64;
}

declare module '@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf' {
  const base64: string;
  export default base64;
}
