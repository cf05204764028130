/** A version 4 UUID from `Math.random`, since Hermes has no `crypto`. An ID needs to be unique, not secret. */
export function createUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, placeholder => {
    const digit = placeholder === 'x' ? Math.random() * 16 : 8 + Math.random() * 4;
    return Math.floor(digit).toString(16);
  });
}

export function isUuid(text: string): boolean {
  return /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i.test(text);
}
