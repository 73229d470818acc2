export function isSameName(leftName: string, rightName: string): boolean {
  return leftName.toLowerCase() === rightName.toLowerCase();
}

/** Returns whether `name` has the form that the server gives to a speaker it does not recognise. */
export function isNumberedLabel(name: string): boolean {
  return /^speaker \d+$/i.test(name);
}
