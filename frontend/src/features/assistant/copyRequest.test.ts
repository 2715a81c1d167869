import { copyFormSchema, EMPTY_COPY_FORM, formatCopyRequest } from './copyRequest';

test('leaves empty fields out of the request', () => {
  expect(formatCopyRequest({ ...EMPTY_COPY_FORM, address: '412 Maple St' })).toBe(
    'Write a listing description in a warm tone.\nFor sale\nAddress: 412 Maple St',
  );
});

test('states a rent per month and reads a decimal comma', () => {
  const text = formatCopyRequest({
    ...EMPTY_COPY_FORM,
    occasion: 'For rent',
    bedrooms: 2,
    bathrooms: '1,5',
    price: 2400,
  });

  expect(text).toContain('2 bed, 1.5 bath\nPrice: $2,400 per month');
});

test('needs an address or the number of beds', () => {
  expect(copyFormSchema.safeParse(EMPTY_COPY_FORM).error?.issues[0]?.path).toEqual(['address']);
});
