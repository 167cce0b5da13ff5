import type { InferType } from 'yup';
import { REQUIRED, choice, id, name, record, text, verbatim } from '../input/fields';
import { problem } from '../input/problems';
import { PROFILES, type Profile } from './permissions';

export const MIN_PASSWORD = 8;

export const emailField = text(254)
  .transform((given: unknown) => (typeof given === 'string' ? given.toLowerCase() : given))
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, problem('not_email'))
  .required(REQUIRED);

export const newPasswordField = verbatim().min(MIN_PASSWORD, problem('too_short', MIN_PASSWORD)).required(REQUIRED);

export const signInSchema = record({ email: emailField, password: verbatim().required(REQUIRED) });
export const signUpSchema = record({ email: emailField, password: newPasswordField });
export const acceptInviteSchema = signUpSchema.shape({ code: name().required(REQUIRED) });

export const inviteSchema = record({
  farm_id: id().required(REQUIRED),
  email: emailField,
  profile: choice(PROFILES).required(REQUIRED),
});

export type Credentials = InferType<typeof signInSchema>;
export type InviteAcceptance = InferType<typeof acceptInviteSchema>;
export type InviteInput = InferType<typeof inviteSchema>;

export interface User {
  id: string;
  email: string;
}

export interface Session {
  token: string;
  user: User;
  memberships: { farm_id: string; farm_name: string; profile: Profile }[];
  /** In the answer to an accepted invite. */
  joined_farm_id?: string;
}
