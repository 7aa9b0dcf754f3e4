/** Returns the digit that makes `payloadDigits` a valid Luhn number when appended. */
export function calculateLuhnCheckDigit(payloadDigits: string): number {
  const sum = [...payloadDigits].reverse().reduce((total, digit, index) => {
    const value = Number(digit) * (index % 2 === 0 ? 2 : 1);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return (10 - (sum % 10)) % 10;
}

export function isLuhnValid(digits: string): boolean {
  return (
    String(calculateLuhnCheckDigit(digits.slice(0, -1))) === digits.slice(-1)
  );
}
