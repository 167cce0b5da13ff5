import type { StackNavigationOptions } from '@react-navigation/stack';
import { STACK_LOOK } from './headers';

export const stackOptions = (_isOnTop: boolean): StackNavigationOptions => STACK_LOOK;
