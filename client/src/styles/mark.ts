/** The product's mark, on a square of 64: a leaf in a map pin. */
export const MARK = {
  pin: 'M32 9c-10.5 0-18.5 8-18.5 18.2C13.5 40 32 56 32 56s18.5-16 18.5-28.8C50.5 17 42.5 9 32 9z',
  leaf: 'M41 18.5c-11.5-.5-18 4.5-17 13.5l9.5-7-7.5 10c9.5 2.5 16-4.5 15-16.5z',
};
