import { protectCellText } from './spreadsheet-text';

it.each(['=1+1', '+40 721', '-5 days', '@home', '\tx', '\rx'])(
  'marks the formula %j as text',
  (text) => {
    expect(protectCellText(text)).toBe(`'${text}`);
  },
);

it.each(['004417', '356938035643809', '12E4', '3/2027', '1.10', '12:30', 'MAR-12'])(
  'marks %s, which a spreadsheet would alter, as text',
  (text) => {
    expect(protectCellText(text)).toBe(`'${text}`);
  },
);

it.each(['', 'Washing machine', 'B 123 ABC', '4417', 'a=b', 'Mar'])('leaves %j alone', (text) => {
  expect(protectCellText(text)).toBe(text);
});
