import * as z from 'zod';

/** Every way a call can fail: its status, and a message for whoever reads the raw reply. */
export const ERRORS = {
  invalid_input: [400, 'The request is not valid.'],
  wrong_code: [400, 'That code is not the one we sent.'],
  code_expired: [400, 'That code has expired or was used. Ask for a new one.'],
  damaged_image: [400, 'The image is damaged or incomplete.'],
  signed_out: [401, 'Sign in to continue.'],
  forbidden: [403, 'This account may not do that.'],
  profile_incomplete: [403, 'Set a name and a city, and accept the terms, first.'],
  suspended: [403, 'This account is suspended.'],
  blocked: [403, 'Messages can no longer be sent in this chat.'],
  own_content: [403, 'That cannot be done to your own account or content.'],
  no_deal: [403, 'You can rate someone once after each deal with them.'],
  not_found: [404, 'There is nothing here, or it is no longer available.'],
  phone_taken: [409, 'That phone number belongs to another account.'],
  wrong_state: [409, 'That is no longer possible, because the record has changed.'],
  listing_closed: [409, 'This listing is closed, so no new chat can start.'],
  list_full: [409, 'That list is full. Remove something from it first.'],
  request_not_open: [409, 'This request is no longer open.'],
  commission_unpaid: [409, 'Pay the commission that is due first.'],
  already_paid: [409, 'This commission is already paid.'],
  payment_under_way: [409, 'A payment is under way. Wait for its result.'],
  already_reviewed: [409, 'Your report on this was reviewed, and it has not changed since.'],
  too_large: [413, 'The request is too large.'],
  image_too_large: [413, 'A photo may be at most 15 MB and 50 megapixels.'],
  not_an_image: [415, 'The file is not a JPEG or PNG image.'],
  wrong_content_type: [415, 'Send JSON, or multipart form data for a photo.'],
  resend_too_soon: [429, 'Wait a minute before asking for another code.'],
  too_many_tries: [429, 'Too many wrong tries. Ask for a new code.'],
  too_many_codes: [429, 'Too many codes today. Try again tomorrow.'],
  too_many_accounts: [429, 'Too many new accounts from this network today.'],
  too_fast: [429, 'Too much at once. Wait a moment.'],
  daily_limit: [429, 'That is the limit for today. Try again tomorrow.'],
  too_many_open: [429, 'You have five open requests. Close one first.'],
  server_error: [500, 'Something went wrong on our side.'],
  code_not_sent: [502, 'The code could not be sent. Try again.'],
  gateway_failed: [502, 'The payment gateway did not answer. Try again.'],
  writer_failed: [502, 'The description could not be written. Try again, or write your own.'],
  unavailable: [503, 'The service is briefly unavailable. Try again.'],
  not_offered: [503, 'This service is not available yet.'],
  writer_timeout: [504, 'Writing the description took too long. Try again, or write your own.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof ERRORS;

/** Every way a single field can be wrong. */
export const FIELD_ERRORS = {
  required: 'is required',
  invalid: 'is not valid',
  too_short: 'is too short',
  too_long: 'is too long',
  too_few: 'needs at least two entries',
  too_many: 'has too many entries',
  out_of_range: 'is out of range',
  not_a_number: 'must be a number in digits',
  ambiguous_number: 'can be read in two ways; write it as plain digits, such as 45000',
  too_many_decimals: 'has too many decimals',
  min_above_max: 'is above the maximum',
  invalid_phone: 'must be a Saudi mobile number, such as 0501234567',
  invalid_email: 'must be an e-mail address',
  unknown_city: 'is not the id of a listed city',
  not_for_category: 'does not belong in this category',
  same_city: 'must differ from the origin',
  in_the_past: 'is in the past',
  off_map: 'is outside Saudi Arabia',
  unknown_upload: 'must be a photo that this account uploaded in the last seven days',
} as const;

export type FieldErrorCode = keyof typeof FIELD_ERRORS;
export type FieldErrors = Record<string, FieldErrorCode>;

export const ErrorBody = z.object({
  code: z.enum(Object.keys(ERRORS) as ErrorCode[]),
  message: z.string(),
  fields: z.record(z.string(), z.enum(Object.keys(FIELD_ERRORS) as FieldErrorCode[])).optional(),
  retryAfterSeconds: z.int().optional(),
  reason: z.string().optional().describe("A moderator's reason for a suspension."),
});
export type ErrorBody = z.infer<typeof ErrorBody>;

/** Parse options that make each issue's message one of the field error codes. */
export const WITH_FIELD_CODES = {
  error(issue: z.core.$ZodRawIssue): FieldErrorCode {
    if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
    if (issue.code !== 'too_small' && issue.code !== 'too_big') return 'invalid';
    if (issue.origin === 'string') return issue.code === 'too_small' ? 'too_short' : 'too_long';
    if (issue.origin === 'array') return issue.code === 'too_small' ? 'required' : 'too_many';
    return 'out_of_range';
  },
};
