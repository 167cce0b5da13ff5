import { can, type Ability, type FarmCopy, type Profile } from '@aquafarm/domain';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppDispatch, AppState, AppStore } from '.';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** The farm on show, pending records included. For screens inside a farm, which mount only once it is loaded. */
export function useFarm(): FarmCopy {
  return useAppSelector((state) => state.device.farm) as FarmCopy;
}

export function useProfile(): Profile {
  return useAppSelector((state) => state.device.farm?.profile) as Profile;
}

export function useCan(ability: Ability): boolean {
  return useAppSelector(({ device }) => (device.farm ? can(device.farm.profile, ability) : false));
}

/** Whether the last round with the server went through. */
export function useOnline(): boolean {
  return useAppSelector((state) => state.device.failure === null);
}
