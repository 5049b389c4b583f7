/** Paths under `@expo-google-fonts`. The build copies just these, and their licences. */
export const FONT_FILES = {
  medium: 'montserrat/500Medium/Montserrat_500Medium.ttf',
  italic: 'montserrat/500Medium_Italic/Montserrat_500Medium_Italic.ttf',
  semibold: 'montserrat/600SemiBold/Montserrat_600SemiBold.ttf',
  bold: 'montserrat/700Bold/Montserrat_700Bold.ttf',
  noto: 'noto-sans/500Medium/NotoSans_500Medium.ttf',
  notoSemibold: 'noto-sans/600SemiBold/NotoSans_600SemiBold.ttf',
  gurmukhi: 'noto-sans-gurmukhi/500Medium/NotoSansGurmukhi_500Medium.ttf',
  devanagari: 'noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf',
  thai: 'noto-sans-thai/500Medium/NotoSansThai_500Medium.ttf',
  arabic: 'noto-sans-arabic/500Medium/NotoSansArabic_500Medium.ttf',
  hebrew: 'noto-sans-hebrew/500Medium/NotoSansHebrew_500Medium.ttf',
  chinese: 'noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf',
  korean: 'noto-sans-kr/500Medium/NotoSansKR_500Medium.ttf',
};
