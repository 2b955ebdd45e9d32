import type { ViewStyle } from 'react-native';

export const MIN_TARGET_SIZE = 48;

/** Centres content at a readable width on a desktop. */
export const CONTENT_COLUMN: ViewStyle = { width: '100%', maxWidth: 760, alignSelf: 'center' };
