export function waitForTimeout(delayMs) {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}
