import type { OpenPreviewOptions } from '../../test/e2e/preview';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const TABLET = { width: 820, height: 1180 };

export const VARIANTS: Record<string, OpenPreviewOptions> = {
  light: { viewport: PHONE },
  dark: { viewport: PHONE, colorScheme: 'dark' },
  romanian: { viewport: PHONE, parameters: { language: 'ro-RO' } },
  'german-320': { viewport: SMALL_PHONE, parameters: { language: 'de-DE' } },
  'german-200': { viewport: PHONE, parameters: { language: 'de-DE', textScale: 2 } },
  tablet: { viewport: TABLET },
};
