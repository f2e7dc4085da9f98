import {formatPhone, isValidPhone} from './phone';

it.each(['0491 570 006', '0491-570-006', '+61 (0)491 570 006', '61491570006'])(
  'reads %s as the same number',
  text => {
    expect(formatPhone(text)).toBe('0491 570 006');
  },
);

it.each(['02 5550 1234', '+64 21 123 4567'])('accepts %s as a contact', text => {
  expect(isValidPhone(text)).toBe(true);
});
