import { useCramped } from '../../../hooks/useCramped';

/** The width, at normal text size, that a title needs between a picture and a time or a countdown. */
const MIN_ROW_WIDTH = 350;

export const useCompactLayout = () => useCramped(MIN_ROW_WIDTH);
