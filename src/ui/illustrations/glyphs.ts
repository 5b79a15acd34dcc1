/** Stroked paths on a 24 × 24 grid. */
export const GLYPHS = {
  alert: 'M12 5v9M12 18.5v.1',
  bell: 'M5 17c1.5-1.5 2-3 2-6.5a5 5 0 0 1 10 0c0 3.5.5 5 2 6.5ZM10.5 20.5h3M12 5V3.5',
  box: 'M12 3l8 4.5v9L12 21l-8-4.5v-9ZM4 7.5l8 4.5 8-4.5M12 12v9',
  camera: 'M3.5 8h4l1.5-2.5h6L16.5 8h4v11h-17ZM12 10.2a3 3 0 1 0 0 6 3 3 0 0 0 0-6Z',
  check: 'M5.5 12.5l4.5 4.5 8.5-9.5',
  download: 'M12 4v11M7 10.5l5 5 5-5M5 20h14',
  infinity: 'M12 12c-4-6.5-9-4-9 0s5 6.5 9 0 9-4 9 0-5 6.5-9 0Z',
  key: 'M7.5 8a4 4 0 1 0 0 8 4 4 0 0 0 0-8ZM11.5 12H21v3.5M17 12v3',
  lock: 'M5.5 11h13v9h-13ZM8.5 11V7.5a3.5 3.5 0 0 1 7 0V11',
  person: 'M12 4.5a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7ZM5 20c.5-6.5 13.5-6.5 14 0Z',
  plus: 'M12 5.5v13M5.5 12h13',
  question: 'M8 9a4 4 0 1 1 6 3.5c-1.3.7-2 1.2-2 2.5M12 19v.1',
  restore: 'M9 5 4.5 9.5 9 14M4.5 9.5H14a5 5 0 0 1 0 10h-3',
  signature: 'M3.5 16c4-1 8-11 5-11S6 17 9.5 16s3.5-6 4-3 2.5 2 7 0M4 20.5h16',
};

export type GlyphName = keyof typeof GLYPHS;
