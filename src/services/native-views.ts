import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { CalendarDate } from '../domain/calendar-date';

/** An inline calendar on iOS. On Android it is a dialog that opens on mount. */
export interface DatePickerProps {
  value: CalendarDate;
  languageTag: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** iOS reports every selection, Android the confirmed one. */
  onChange: (date: CalendarDate) => void;
  /** The Android dialog was closed without a date. */
  onDismiss: () => void;
}

/** `password` means that the file needs a password, or that the given one is wrong. */
export type PdfFailure = 'password' | 'damaged';

/** Fills its parent, on a transparent background. */
export interface PdfViewProps {
  uri: string;
  /** `thumbnail` draws the first page only and ignores touches. */
  mode: 'paged' | 'thumbnail';
  password?: string;
  onLoad?: (pageCount: number) => void;
  /** `pageNumber` starts at 1. */
  onPageChange?: (pageNumber: number) => void;
  onError?: (failure: PdfFailure) => void;
}

export interface NativeViews {
  DatePicker: ComponentType<DatePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
  /** How the stack presents a route that is a bottom sheet as tall as its content. */
  sheetOptions: NativeStackNavigationOptions;
}
