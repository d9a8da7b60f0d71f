import { View } from 'react-native';

import { useIsSheetOpen } from './openSheets';

/**
 * Holds the screens, and hides them from screen readers while a sheet covers them. `aria-modal`
 * hides only the sibling views on iOS, and nothing on Android.
 */
export function SheetUnderlay(viewProps) {
  const isSheetOpen = useIsSheetOpen();

  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isSheetOpen}
      importantForAccessibility={isSheetOpen ? 'no-hide-descendants' : 'auto'}
      {...viewProps}
    />
  );
}
