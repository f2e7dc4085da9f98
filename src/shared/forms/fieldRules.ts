import {string, type StringSchema} from 'yup';
import {i18n} from '../i18n/i18n';
import {formatMoney, parseMoney} from '../lib/money';
import {formatNumber, parseDecimal} from '../lib/numbers';
import {isValidPhone} from '../lib/phone';

// Every rule validates the text of an input and accepts it empty. Wrap it in `requireValue` otherwise.

const MAX_CENTS = 100_000_000;

type TextRule = StringSchema<string>;

export function requireValue(
  rule: TextRule,
  message: string = i18n.t('errors:required'),
): TextRule {
  return rule.required(message);
}

export function createTextRule(maxLength = 120): TextRule {
  return string().defined().trim().max(maxLength, i18n.t('validation.tooLong', {maxLength}));
}

export function createEmailRule(): TextRule {
  return createTextRule(254).email(i18n.t('errors:invalid_email'));
}

export function createPhoneRule(): TextRule {
  return createTextRule(40).test(
    'phone',
    i18n.t('errors:invalid_phone'),
    text => !text || isValidPhone(text),
  );
}

export function createMoneyRule(): TextRule {
  return createTextRule()
    .test('money', i18n.t('validation.money'), text => !text || parseMoney(text) !== null)
    .test(
      'maxMoney',
      i18n.t('validation.maximum', {max: formatMoney(MAX_CENTS)}),
      text => (parseMoney(text) ?? 0) <= MAX_CENTS,
    );
}

interface NumberRange {
  min: number;
  max: number;
  isInteger?: boolean;
}

export function createNumberRule({min, max, isInteger = false}: NumberRange): TextRule {
  const range = {min: formatNumber(min, 2), max: formatNumber(max, 2)};
  const message = i18n.t(isInteger ? 'validation.integer' : 'validation.number', range);
  return createTextRule().test('number', message, text => {
    const value = parseDecimal(text);
    if (value === null) {
      return text === '';
    }
    return value >= min && value <= max && (!isInteger || Number.isInteger(value));
  });
}
