import { t } from 'i18next';
import type { FieldError } from 'react-hook-form';
import { Failure } from '../api/failure';
import { failure, fieldError } from './texts';

function isWordedIn<Texts extends object>(texts: Texts, code: unknown): code is keyof Texts {
  return typeof code === 'string' && code in texts;
}

export function failureText(error: Error): string {
  const code = error instanceof Failure && error.code;
  return t(`failure.${isWordedIn(failure, code) ? code : 'server_error'}`);
}

export function fieldErrorText({ message: code }: FieldError): string {
  return t(`fieldError.${isWordedIn(fieldError, code) ? code : 'invalid'}`);
}
