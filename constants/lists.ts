/** For a FlatList of memoized rows: few enough new ones at a time to draw within a frame. */
export const SMOOTH_SCROLLING = { windowSize: 7, maxToRenderPerBatch: 3, updateCellsBatchingPeriod: 16 };
