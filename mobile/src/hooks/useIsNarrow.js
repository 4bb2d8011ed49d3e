import { useWindowDimensions } from 'react-native';

/** True on the smallest phones, where a row of controls needs a tighter form to stay one row. */
export const useIsNarrow = () => useWindowDimensions().width < 360;
