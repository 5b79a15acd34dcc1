import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfFailure, PdfViewProps } from '../services/native-views';

/** Enough to read a long receipt that shares its page size with letters. */
const MAX_SCALE = 8;

/** Both platforms send this text, and no code. */
const PASSWORD_ERROR_TEXT = 'Password required or incorrect password';

function classifyError(error: object): PdfFailure {
  return String(error).includes(PASSWORD_ERROR_TEXT) ? 'password' : 'damaged';
}

/** Replaces the library's "0.00%" text. */
function renderEmptyIndicator(): ReactElement {
  return <View />;
}

/** The library only reports a tapped web link, through `onPressLink`, so no link opens. */
export function PdfView({
  uri,
  mode,
  password,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  const isPaged = mode === 'paged';
  return (
    <View style={styles.fill} pointerEvents={isPaged ? 'auto' : 'none'}>
      <Pdf
        // iOS tries the password only when it loads a file.
        key={JSON.stringify([uri, password])}
        source={{ uri }}
        password={password}
        singlePage={!isPaged}
        horizontal={isPaged}
        enablePaging={isPaged}
        spacing={isPaged ? 16 : 0}
        // On Android all instances share one zoom limit, so thumbnails set it too.
        maxScale={MAX_SCALE}
        showsHorizontalScrollIndicator={false}
        showsVerticalScrollIndicator={false}
        renderActivityIndicator={renderEmptyIndicator}
        // With `singlePage`, Android counts one page in every file.
        onLoadComplete={isPaged ? (pageCount) => onLoad?.(pageCount) : undefined}
        onPageChanged={(pageNumber) => onPageChange?.(pageNumber)}
        onError={(error) => onError?.(classifyError(error))}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, alignSelf: 'stretch', backgroundColor: 'transparent' },
});
