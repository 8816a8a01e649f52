export function containsLetter(text: string): boolean {
  return /\p{L}/u.test(text);
}
