import { useEffect } from 'react';

import { removeActionSheet, useActionSheetStore } from './action-sheet-store';
import { ActionSheet } from './ActionSheet';

/** Renders the sheet that `showActionSheet` requests. Mounted once, at the root. */
export function ActionSheetHost() {
  const { sheetId, options } = useActionSheetStore();
  useEffect(() => removeActionSheet, []);

  return options && <ActionSheet key={sheetId} {...options} onClosed={removeActionSheet} />;
}
