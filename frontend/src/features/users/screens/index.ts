import type { ScreenSet } from '@/navigation/routes';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { FarmSettingsScreen } from './FarmSettingsScreen';
import { InviteFormScreen } from './InviteFormScreen';
import { UsersScreen } from './UsersScreen';

export const screens: ScreenSet = {
  Users: UsersScreen,
  InviteForm: InviteFormScreen,
  ChangePassword: ChangePasswordScreen,
  FarmSettings: FarmSettingsScreen,
};
