import { array, object, type InferType } from 'yup';
import { because } from '../input';
import {
  choice,
  email,
  labelled,
  named,
  newPassword,
  optionalText,
  password,
  requiredText,
  sent,
} from './fields';

export const LANGUAGES = ['en', 'es', 'fr', 'pt'] as const;
export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const ROLES = ['resident', 'guard'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguageChoice = (typeof LANGUAGE_CHOICES)[number];
export type ThemeChoice = (typeof THEME_CHOICES)[number];
export type Role = (typeof ROLES)[number];

export const account = object({
  id: sent.text,
  role: sent.oneOf(ROLES),
  display_name: sent.text,
  email: sent.text,
  theme: sent.oneOf(THEME_CHOICES),
  locale: sent.oneOf(LANGUAGE_CHOICES),
  community: named.shape({
    time_zone: sent.text,
    /** Minutes ahead of UTC, each until its instant. The last has none. */
    utc_offsets: array(object({ until: sent.maybeText, minutes: sent.count })).defined(),
    default_locale: sent.oneOf(LANGUAGES),
  }),
  unit: labelled.nullable(),
  gate: named.nullable(),
  pin_locked_until: sent.maybeText,
});
export type Account = InferType<typeof account>;

/** A phone sends `device` with later sign-ins, and is then not locked out by others' failures. */
export const session = object({ token: sent.text, device: sent.text, account });
export type Session = InferType<typeof session>;

export const codeInput = object({ code: requiredText() });
export const joinInput = codeInput.shape({ password: newPassword(), device: optionalText() });
export const signInInput = object({ email: email(), password: password(), device: optionalText() });

export const deletionInput = object({
  confirmation: requiredText().matches(/^DELETE$/, {
    message: because('not_delete'),
    excludeEmptyString: true,
  }),
});

export const invitationPreview = object({
  community_name: sent.text,
  role: sent.oneOf(ROLES),
  email: sent.text,
});
export type InvitationPreview = InferType<typeof invitationPreview>;

export const preferencesInput = object({
  theme: choice(THEME_CHOICES).optional(),
  locale: choice(LANGUAGE_CHOICES).optional(),
  push_token: optionalText(),
});

/** Of a saved write: the ids in its reply, and the Idempotency-Attempt of the try that arrived. */
export const receipt = object({
  saved: sent.flag,
  id: sent.maybeText,
  event_id: sent.maybeText,
  attempt: sent.maybeText,
});
export type Receipt = InferType<typeof receipt>;
