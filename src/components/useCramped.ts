import {useWindowDimensions} from 'react-native';

const ROOMY_WIDTH = 250;

/** Whether the text is so large for this phone that the words need a decoration's room. */
export const useCramped = (): boolean => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
};
