import type { StackNavigationOptions } from '@react-navigation/stack';
import type { ViewStyle } from 'react-native';
import { STACK_LOOK } from './headers';

// A detached screen has no size, so its list would draw all of its rows and lose its place.
const ON_TOP: StackNavigationOptions = { ...STACK_LOOK, detachPreviousScreen: false };
const COVERED = { ...ON_TOP, cardStyle: [ON_TOP.cardStyle, { visibility: 'hidden' } as ViewStyle] };

export const stackOptions = (isOnTop: boolean): StackNavigationOptions => (isOnTop ? ON_TOP : COVERED);
