import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { DeviceState } from '../device/farmDevice';

export const NO_DEVICE: DeviceState = { farm: null, records: [], syncedAt: null, failure: null };

export const deviceChanged = createAction<DeviceState>('device/changed');

/** Not a slice: Immer would walk and freeze the whole copy of the farm. */
export function deviceReducer(state: DeviceState = NO_DEVICE, action: UnknownAction): DeviceState {
  return deviceChanged.match(action) ? action.payload : state;
}
