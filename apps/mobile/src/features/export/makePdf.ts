/** Import this only when a PDF is asked for: it brings pdfkit. */
import '@/platform/textDecoder';
import type { Wording } from '@asthma-diary/core/wording/wording';
import type { ReportOptions } from '@asthma-diary/report/document';
import type { FontName } from '@asthma-diary/report/fonts';
import { readAsset } from '@/platform/assets';

export { makePlanPage } from '@asthma-diary/report/planPage';
export { makeReport } from '@asthma-diary/report/report';

const fontFiles: Record<FontName, number> = {
  regular: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  emoji: require('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf'),
  arabic: require('@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf'),
};

export const pdfOptions = (wording: Wording, showProgress: (share: number) => void): ReportOptions => ({
  wording,
  loadFont: (name) => readAsset(fontFiles[name]),
  onProgress(share) {
    showProgress(share);
    return new Promise((drawn) => setTimeout(drawn));
  },
});
