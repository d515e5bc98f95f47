import {barcodeField, isSameBarcode} from '../../src/domain/barcodes';

const problemWith = (typed: string) =>
  barcodeField.safeParse(typed).error?.issues.map(issue => issue.message);

describe('the same product', () => {
  test('has a UPC-A code and the EAN-13 that an iPhone reports for it', () => {
    expect(isSameBarcode('012345678905', '0012345678905')).toBe(true);
  });

  test.each([
    ['04252614', '042100005264'],
    ['01234531', '012300000451'],
    ['01234543', '012340000053'],
    ['01234565', '012345000065'],
  ])('has the UPC-E code %s and its long form %s', (short, long) => {
    expect(isSameBarcode(short, long)).toBe(true);
  });

  test('does not have two different codes', () => {
    expect(isSameBarcode('012345678905', '4006381333931')).toBe(false);
  });

  test('is not any two products without a code', () => {
    expect(isSameBarcode(undefined, undefined)).toBe(false);
  });
});

describe('a typed barcode', () => {
  test.each([
    ['UPC-A', '012345678905'],
    ['UPC-E', '04252614'],
    ['EAN-8', '96385074'],
    ['EAN-13', '4006381333931'],
    ['a case code', '10012345678902'],
  ])('is kept as text when it is %s', (_kind, code) => {
    expect(barcodeField.parse(code)).toBe(code);
  });

  test.each([
    ' 0 12345 67890 5 ',
    '0-12345-67890-5',
    '０１２３４５６７８９０５',
  ])('may be written as “%s”', typed => {
    expect(barcodeField.parse(typed)).toBe('012345678905');
  });

  test('is refused with a wrong check digit', () => {
    expect(problemWith('012345678906')).toEqual([
      'The check digit doesn’t match, so one of the digits is mistyped.',
    ]);
  });

  test.each(['12345', '01234567890A', '0'.repeat(15)])(
    'is refused as “%s”',
    typed => {
      expect(problemWith(typed)).toEqual([
        'Enter the 8, 12 or 13 digits under the bars.',
      ]);
    },
  );
});
