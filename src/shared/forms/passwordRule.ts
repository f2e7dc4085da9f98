import {string, type StringSchema} from 'yup';
import {i18n} from '../i18n/i18n';

const MIN_LENGTH = 10;
const MAX_LENGTH = 128;

export const PASSWORD_HINT = i18n.t('auth:passwordLength', {minLength: MIN_LENGTH});

/** The rule for a new password. Its spaces are significant, so it is not trimmed. */
export function createPasswordRule(): StringSchema<string> {
  return string()
    .defined()
    .min(MIN_LENGTH, PASSWORD_HINT)
    .max(MAX_LENGTH, i18n.t('validation.tooLong', {maxLength: MAX_LENGTH}));
}
