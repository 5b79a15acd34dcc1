import './sheet.css';

import type {
  NativeStackHeaderProps,
  NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

function SheetBackdrop({ navigation }: NativeStackHeaderProps): ReactElement {
  return <div className="sheet-backdrop" onClick={() => navigation.goBack()} />;
}

/** The header is the only slot in which options can add an element. sheet.css does the rest. */
export const sheetOptions: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  headerShown: true,
  header: (props) => <SheetBackdrop {...props} />,
};
