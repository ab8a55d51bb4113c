import { LANGUAGES, plainTyped } from '@qaris/market';
import * as z from 'zod';
import { Email, Phone, refuse } from '../inputs';
import type { RouteTable } from '../route';
import { User } from './users';

export const CODE_LENGTH = 6;

export const SignInCode = z
  .string()
  .max(60)
  .overwrite((typed) => plainTyped(typed).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`));

/** Where a person's codes go, in its one spelling. */
export interface Identity {
  kind: 'phone' | 'email';
  address: string;
}

const IdentityFields = z.object({
  phone: Phone.optional(),
  email: Email.optional(),
  language: z.enum(LANGUAGES).default('ar'),
});

function withIdentity<Fields extends z.output<typeof IdentityFields>>(
  fields: Fields,
  context: z.RefinementCtx,
): Fields & { identity: Identity } {
  const { phone, email } = fields;
  if (phone && email) return refuse(context, 'invalid', 'email');
  if (phone) return { ...fields, identity: { kind: 'phone', address: phone } };
  if (email) return { ...fields, identity: { kind: 'email', address: email } };
  return refuse(context, 'required', 'phone');
}

const CodeSent = z.object({ resendInSeconds: z.int(), expiresInSeconds: z.int() });
export type CodeSent = z.infer<typeof CodeSent>;

const Session = z.object({ accessToken: z.string(), user: User });
export type Session = z.infer<typeof Session>;

export const authRoutes = {
  requestCode: {
    method: 'POST',
    path: '/auth/otp/request',
    access: 'anyone',
    summary: 'Send a sign-in code to a phone or an e-mail address',
    body: IdentityFields.transform(withIdentity),
    output: CodeSent,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/otp/verify',
    access: 'anyone',
    summary: 'Sign in with a code, creating the account if it is new',
    body: IdentityFields.extend({ code: SignInCode }).transform(withIdentity),
    output: Session,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'signed_in',
    summary: 'Revoke this token',
  },
  requestPhoneCode: {
    method: 'POST',
    path: '/me/phone/request',
    access: 'unsuspended',
    summary: 'Send a code to a new phone number',
    body: z.object({ phone: Phone }),
    output: CodeSent,
  },
  changePhone: {
    method: 'POST',
    path: '/me/phone/verify',
    access: 'unsuspended',
    summary: 'Move the account to the new number',
    body: z.object({ phone: Phone, code: SignInCode }),
    output: User,
  },
} as const satisfies RouteTable;
