import type { InferType } from 'yup';
import { PROFILES, type Profile } from '../accounts/permissions';
import { newPasswordField } from '../accounts/schemas';
import type { Instant } from '../days';
import type { Farm } from '../farms/schemas';
import { REQUIRED, choice, flag, record, verbatim } from '../input/fields';

export const membershipChangeSchema = record({ profile: choice(PROFILES), active: flag() });

export const passwordChangeSchema = record({
  current_password: verbatim().required(REQUIRED),
  new_password: newPasswordField,
});

export type MembershipChange = InferType<typeof membershipChangeSchema>;
export type PasswordChange = InferType<typeof passwordChangeSchema>;

export interface Membership {
  id: string;
  farm_id: string;
  user_id: string;
  email: string;
  profile: Profile;
  active: boolean;
}

/** An invite that is neither used nor expired. Its code is shown only when it is made. */
export interface PendingInvite {
  id: string;
  email: string;
  profile: Profile;
  expires_at: Instant;
}

export interface FarmSettings extends Farm {
  /** True from the first event on: another zone would move recorded events to other days. */
  zone_locked: boolean;
}
